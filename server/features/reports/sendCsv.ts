import { PassThrough, type Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants, createGzip } from "node:zlib";

import type { SQL } from "drizzle-orm";
import type { Response } from "express";
import pLimit from "p-limit";

import { SECOND_MS } from "@shared/rules/time";

import type { ScopedDatabase } from "../../db/ScopedDatabase";
import { BYTE_ORDER_MARK } from "../../http/csv";
import { ignoreDisconnection } from "../../http/errorResponses";
import { OperatorQueue } from "../../http/OperatorQueue";

/** For each operator. An export holds one of the pool's connections for as long as its client takes to read it. */
export const MAX_CONCURRENT_EXPORT_COUNT = 2;
const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

const exportQueue = new OperatorQueue({
  maxRunningCount: MAX_CONCURRENT_EXPORT_COUNT,
  maxWaitingCount: 50,
});
const limitExports = pLimit(2 * MAX_CONCURRENT_EXPORT_COUNT);

/** After an error, `pipeline` destroys the socket, so a partial file cannot pass as complete. */
function writeCsv(csv: Readable, response: Response, fileName: string): Promise<void> {
  response.attachment(fileName).setTimeout(IDLE_TIMEOUT_MS);

  // The compression middleware skips an encoded response. Its own level is slower than the query.
  const acceptsGzip = response.req.acceptsEncodings("gzip") !== false;
  if (acceptsGzip) response.set("Content-Encoding", "gzip");
  const encoder = acceptsGzip ? createGzip({ level: constants.Z_BEST_SPEED }) : new PassThrough();

  encoder.write(BYTE_ORDER_MARK);
  return pipeline(csv, encoder, response);
}

/** Streams the rows of `query` to `response`, at the speed at which the client reads them. */
export async function sendCsv(
  db: ScopedDatabase,
  query: SQL,
  response: Response,
  fileName: string,
): Promise<void> {
  async function streamRows(): Promise<void> {
    // The client can disconnect while the export waits in the queue.
    if (!response.destroyed) await db.streamCsv(query, (csv) => writeCsv(csv, response, fileName));
  }

  await exportQueue
    .runTask(db.scope.operatorId, () => limitExports(streamRows))
    .catch(ignoreDisconnection);
}
