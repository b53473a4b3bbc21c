import {
  type ImportEvent,
  importFileEndpoint,
  streamImportEndpoint,
  summariseFileEndpoint,
  MAX_IMPORT_BYTES,
} from "@shared/schemas/console/imports";

import { importFile, summariseFile } from "./service";
import { defineRoute, type RouteContext } from "../http/defineRoute";
import { createFileUploadParser, requireUploadedFile } from "../http/fileUpload";
import { HttpError } from "../http/HttpError";

const ROUTE_OPTIONS = { bodyParser: createFileUploadParser(MAX_IMPORT_BYTES) };

async function streamImport(context: RouteContext<typeof streamImportEndpoint>): Promise<void> {
  const { params, body, request, response } = context;
  const upload = { entity: params.entity, file: requireUploadedFile(request) };

  function sendEvent(event: ImportEvent): void {
    response.write(`${JSON.stringify(event)}\n`);
  }

  // The second header stops nginx from holding the lines until the response ends.
  response.type(streamImportEndpoint.responseMediaType).set("X-Accel-Buffering", "no");
  try {
    const result = await importFile(context, upload, body, (progress) => sendEvent({ progress }));
    sendEvent({ result });
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    sendEvent({ error: { code: error.code, message: error.message, ...error.details } });
  }
  response.end();
}

export const importRoutes = [
  defineRoute(
    summariseFileEndpoint,
    ({ params, request }) =>
      summariseFile({ entity: params.entity, file: requireUploadedFile(request) }),
    ROUTE_OPTIONS,
  ),

  defineRoute(
    importFileEndpoint,
    ({ params, body, request, ...context }) =>
      importFile(context, { entity: params.entity, file: requireUploadedFile(request) }, body),
    ROUTE_OPTIONS,
  ),

  defineRoute(streamImportEndpoint, streamImport, ROUTE_OPTIONS),
];
