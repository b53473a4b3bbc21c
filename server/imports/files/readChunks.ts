import { setImmediate } from "node:timers/promises";

const CHUNK_BYTES = 8 * 1024;

/** Lets the server handle other requests after each chunk of `content`. */
export async function* readChunks(content: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    yield content.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
}
