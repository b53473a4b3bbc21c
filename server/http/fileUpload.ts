import type { Request, RequestHandler } from "express";
import multer, { memoryStorage, MulterError } from "multer";

import { createFieldError, HttpError } from "./HttpError";

/** A `bodyParser` for multipart requests with text fields and one part named `file`. */
export function createFileUploadParser(maxFileBytes: number): RequestHandler {
  const parseMultipart = multer({
    storage: memoryStorage(),
    defParamCharset: "utf8",
    limits: { fileSize: maxFileBytes, files: 1, fields: 20, fieldSize: 100_000 },
  }).single("file");

  return (request, response, next) => {
    void parseMultipart(request, response, (error: unknown) => {
      if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") {
        next(new HttpError(413, "payload_too_large", `file is larger than ${maxFileBytes} bytes`));
      } else if (error instanceof Error) {
        // The file goes to memory, so every other error comes from a malformed request.
        next(createFieldError({ file: error.message }));
      } else {
        next();
      }
    });
  };
}

export function requireUploadedFile(request: Request): Buffer {
  if (!request.file) throw createFieldError({ file: "Expected a multipart part named file" });
  return request.file.buffer;
}
