import type { Request } from "express";

import type { ImportEntity } from "@shared/schemas/console/importFields";
import {
  exportChangesEndpoint,
  exportInvalidRowsEndpoint,
  type ImportEvent,
  importFileEndpoint,
  MAX_IMPORT_BYTES,
  previewUndoEndpoint,
  streamImportEndpoint,
  summariseFileEndpoint,
  undoImportEndpoint,
} from "@shared/schemas/console/imports";

import { exportPlan, importFile, revertImport, summariseFile, type Upload } from "./service";
import { defineRoute, type RouteContext } from "../http/defineRoute";
import { createFileUploadParser, requireUploadedFile } from "../http/fileUpload";
import { HttpError } from "../http/HttpError";

const ROUTE_OPTIONS = { bodyParser: createFileUploadParser(MAX_IMPORT_BYTES) };
const MAX_FILE_NAME_LENGTH = 200;

function readUpload(request: Request, entity: ImportEntity): Upload {
  const file = requireUploadedFile(request);
  const name =
    file.name.slice(0, MAX_FILE_NAME_LENGTH).replace(/[\p{Control}\p{Surrogate}]/gu, "") || entity;
  return { entity, file: { ...file, name } };
}

async function streamImport(context: RouteContext<typeof streamImportEndpoint>): Promise<void> {
  const { params, body, request, response } = context;
  const upload = readUpload(request, params.entity);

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

async function sendPlanCsv(
  context: RouteContext<typeof exportChangesEndpoint>,
  part: Parameters<typeof exportPlan>[3],
): Promise<void> {
  const { params, body, request, response } = context;
  const csv = await exportPlan(context, readUpload(request, params.entity), body, part);
  response.type("csv").end(csv);
}

export const importRoutes = [
  defineRoute(
    summariseFileEndpoint,
    ({ params, body, request, ...context }) =>
      summariseFile(context, readUpload(request, params.entity), body.sheetName),
    ROUTE_OPTIONS,
  ),
  defineRoute(
    importFileEndpoint,
    ({ params, body, request, ...context }) =>
      importFile(context, readUpload(request, params.entity), body),
    ROUTE_OPTIONS,
  ),
  defineRoute(streamImportEndpoint, streamImport, ROUTE_OPTIONS),
  defineRoute(
    exportInvalidRowsEndpoint,
    (context) => sendPlanCsv(context, "invalidRows"),
    ROUTE_OPTIONS,
  ),
  defineRoute(exportChangesEndpoint, (context) => sendPlanCsv(context, "changes"), ROUTE_OPTIONS),
  defineRoute(previewUndoEndpoint, (context) =>
    revertImport(context, context.params.id, { dryRun: true }),
  ),
  defineRoute(undoImportEndpoint, (context) =>
    revertImport(context, context.params.id, { dryRun: false }),
  ),
];
