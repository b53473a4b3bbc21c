import { readFile, rm } from "node:fs/promises";
import { finished } from "node:stream";
import { promisify } from "node:util";

import { noop } from "es-toolkit";
import type { Express, Request, RequestHandler, Response } from "express";
import multer, { diskStorage, MulterError } from "multer";
import pLimit from "p-limit";

import { createFieldError, HttpError } from "./HttpError";
import { OperatorQueue } from "./OperatorQueue";
import type { ScopedDatabase } from "../db/ScopedDatabase";

/** An upload waits in a temporary file, so that slow or waiting requests hold no memory. */
export interface UploadedFile {
  name: string;
  readContent: () => Promise<Buffer>;
}

const uploadQueue = new OperatorQueue({ maxRunningCount: 3, maxWaitingCount: 2000 });
const limitUploads = pLimit(5);

/** Runs a `task` that reads uploads, within a bound on the number that are in memory. */
export function runUploadTask<Result>(
  { scope }: ScopedDatabase,
  task: () => Promise<Result>,
): Promise<Result> {
  return uploadQueue.runTask(scope.operatorId, () => limitUploads(task));
}

/** Parses a multipart request, and deletes its files when the response closes. */
export async function parseUploads(
  request: Request,
  response: Response,
  fieldName: string,
  limits: { fileSize: number; files: number },
): Promise<void> {
  const options = {
    storage: diskStorage({}),
    defParamCharset: "utf8",
    limits: { ...limits, fields: 20, fieldSize: 100_000 },
  };
  await promisify(multer(options).array(fieldName))(request, response);
  finished(response, () => {
    for (const file of listStoredFiles(request)) rm(file.path).catch(noop);
  });
}

function listStoredFiles({ files }: Request): Express.Multer.File[] {
  return Array.isArray(files) ? files : [];
}

export function listUploadedFiles(request: Request): UploadedFile[] {
  return listStoredFiles(request).map((file) => ({
    name: file.originalname,
    readContent: () => readFile(file.path),
  }));
}

/** Returns 400 for a malformed request. A failure of the file system stays a server error. */
export function toUploadError(error: unknown, fieldName: string): unknown {
  return error instanceof Error && !("syscall" in error)
    ? createFieldError({ [fieldName]: error.message })
    : error;
}

/** A `bodyParser` for multipart requests with text fields and one part named `file`. */
export function createFileUploadParser(maxFileBytes: number): RequestHandler {
  return (request, response, next) => {
    parseUploads(request, response, "file", { fileSize: maxFileBytes, files: 1 }).then(
      next,
      (error: unknown) => {
        const isTooLarge = error instanceof MulterError && error.code === "LIMIT_FILE_SIZE";
        next(
          isTooLarge
            ? new HttpError(413, "payload_too_large", `file is larger than ${maxFileBytes} bytes`)
            : toUploadError(error, "file"),
        );
      },
    );
  };
}

export function requireUploadedFile(request: Request): UploadedFile {
  const [file] = listUploadedFiles(request);
  if (!file) throw createFieldError({ file: "Expected a multipart part named file" });
  return file;
}

export function withUploadedContent<Result>(
  db: ScopedDatabase,
  request: Request,
  handleContent: (content: Buffer) => Promise<Result>,
): Promise<Result> {
  const file = requireUploadedFile(request);
  return runUploadTask(db, async () => handleContent(await file.readContent()));
}
