import { isEqual, isUndefined, omitBy, pick } from "es-toolkit";
import { v4 as generateUuid } from "uuid";

import type { ImportEntity } from "@shared/schemas/console/importFields";
import {
  exportChangesEndpoint,
  exportInvalidRowsEndpoint,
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
import { downloadFile } from "./download";

export type ImportChoices = Omit<
  ImportOptions,
  "id" | "dryRun" | "skipInvalidRows" | "acceptImplausibleValues" | "lineWidthMetres"
> & {
  /** As typed. The server checks it. */
  lineWidthMetres?: string;
};

/** A chosen file, with what the administrator has decided about it so far. */
export interface ImportDraft {
  entity: ImportEntity;
  file: File;
  summary: FileSummary;
  choices: ImportChoices;
}

/** What importing `draft` would do. */
export interface ImportPreview {
  draft: ImportDraft;
  result: ImportResult;
  /** Every attempt sends this id, so a retry after a lost response imports once. */
  importId: string;
}

/** Reads the columns of `file`, or of its sheet `sheetName`. */
export async function readImportDraft(
  entity: ImportEntity,
  file: File,
  sheetName?: string,
): Promise<ImportDraft> {
  const body = sheetName === undefined ? {} : { sheetName };
  const summary = await callEndpoint(summariseFileEndpoint, { params: { entity }, body }, file);
  const choices = { ...body, columnMapping: summary.columnMapping, fixedValues: {} };
  return { entity, file, summary, choices };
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
  return readImportDraft(entity, new File([await chosenFile.arrayBuffer()], chosenFile.name));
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

type ImportInput = EndpointInput<typeof importFileEndpoint>;

function buildInput(
  { entity, choices }: ImportDraft,
  options: ImportInput["body"] = {},
): ImportInput {
  const body: ImportInput["body"] = {
    ...choices,
    ...options,
    columnMapping: JSON.stringify(choices.columnMapping),
    fixedValues: JSON.stringify(choices.fixedValues),
  };
  return { params: { entity }, body: omitBy(body, isUndefined) };
}

/** Invalid rows are listed in the preview, where the administrator can choose to skip them. */
export async function previewImport(draft: ImportDraft): Promise<ImportPreview> {
  const input = buildInput(draft, { dryRun: "true", skipInvalidRows: "true" });
  const result = await callEndpoint(importFileEndpoint, input, draft.file);
  return { draft, result, importId: generateUuid() };
}

const REPORT_ENDPOINTS = { errors: exportInvalidRowsEndpoint, changes: exportChangesEndpoint };
export type ReportName = keyof typeof REPORT_ENDPOINTS;

/** Saves a CSV file such as `permits-errors.csv`. */
export async function downloadReport(draft: ImportDraft, reportName: ReportName): Promise<void> {
  const response = await sendRequest(REPORT_ENDPOINTS[reportName], buildInput(draft), draft.file);
  const baseName = draft.file.name.replace(/\.[^.]*$/, "");
  downloadFile(`${baseName}-${reportName}.csv`, await response.blob());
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

/** Call it once the administrator has accepted the preview's questions and invalid rows. */
export async function runImport(
  { draft, result, importId }: ImportPreview,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportResult> {
  const input = buildInput(draft, {
    id: importId,
    skipInvalidRows: String(result.invalidCount > 0),
    acceptImplausibleValues: String(result.questions.length > 0),
  });
  const response = await sendRequest(streamImportEndpoint, input, draft.file);
  for await (const line of readLines(response)) {
    const event = importEventSchema.parse(JSON.parse(line));
    if ("error" in event) throw new ApiError(event.error);
    if ("result" in event) return event.result;
    onProgress(event.progress);
  }
  throw new Error("The import response ended without a result");
}
