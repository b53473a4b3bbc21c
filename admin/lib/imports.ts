import { isEqual, pick } from "es-toolkit";

import type { ImportEntity } from "@shared/schemas/console/importFields";
import {
  type FileSummary,
  importEventSchema,
  importFileEndpoint,
  type ImportOptions,
  type ImportProgress,
  type ImportResult,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_MEGABYTES,
  streamImportEndpoint,
  summariseFileEndpoint,
} from "@shared/schemas/console/imports";
import type { EndpointInput } from "@shared/schemas/endpoint";

import { ApiError, callEndpoint, sendRequest } from "./api";

export type ImportChoices = Omit<ImportOptions, "dryRun">;

/** A chosen file, with what the administrator has decided about it so far. */
export interface ImportDraft {
  entity: ImportEntity;
  file: File;
  summary: FileSummary;
  choices: ImportChoices;
}

export async function createImportDraft(
  entity: ImportEntity,
  chosenFile: File,
): Promise<ImportDraft> {
  if (chosenFile.size > MAX_IMPORT_BYTES) {
    throw new ApiError({
      code: "payload_too_large",
      message: `file is larger than ${MAX_IMPORT_BYTES} bytes`,
      fields: {
        file: `The file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files`,
      },
    });
  }
  // A copy, so that the import sends what was previewed even if the file changes on disk.
  const file = new File([await chosenFile.arrayBuffer()], chosenFile.name);
  const summary = await callEndpoint(summariseFileEndpoint, { params: { entity }, body: {} }, file);
  return {
    entity,
    file,
    summary,
    choices: { columnMapping: summary.columnMapping, fixedValues: {} },
  };
}

function listColumnNames({ summary }: ImportDraft): string[] {
  return summary.columns.map(({ name }) => name);
}

/** A file with the columns of the previous one, such as its corrected copy, keeps its mapping. */
export function inheritMapping(draft: ImportDraft, previousDraft: ImportDraft | null): ImportDraft {
  return previousDraft && isEqual(listColumnNames(draft), listColumnNames(previousDraft))
    ? { ...draft, choices: pick(previousDraft.choices, ["columnMapping", "fixedValues"]) }
    : draft;
}

function buildInput(
  { entity, choices }: ImportDraft,
  dryRun: boolean,
): EndpointInput<typeof importFileEndpoint> {
  return {
    params: { entity },
    body: {
      ...choices,
      columnMapping: JSON.stringify(choices.columnMapping),
      fixedValues: JSON.stringify(choices.fixedValues),
      dryRun: String(dryRun),
    },
  };
}

export function previewImport(draft: ImportDraft): Promise<ImportResult> {
  return callEndpoint(importFileEndpoint, buildInput(draft, true), draft.file);
}

async function* readLines({ body }: Response): AsyncGenerator<string> {
  if (!body) return;
  const reader = body.pipeThrough(new TextDecoderStream()).getReader();
  let incompleteLine = "";
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (incompleteLine + chunk.value).split("\n");
    incompleteLine = lines.pop() ?? "";
    yield* lines;
  }
}

export async function runImport(
  draft: ImportDraft,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const response = await sendRequest(streamImportEndpoint, buildInput(draft, false), draft.file);
  for await (const line of readLines(response)) {
    const event = importEventSchema.parse(JSON.parse(line));
    if ("error" in event) throw new ApiError(event.error);
    if ("result" in event) return event.result;
    onProgress(event.progress);
  }
  throw new Error("The import response ended without a result");
}
