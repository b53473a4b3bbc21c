import { chunk } from "es-toolkit";
import { toQR } from "toqr";

const ERROR_CORRECTION_LEVEL_M = 0;

/** Returns the rows of the QR code for `text`, in which true is a dark module. */
export function encodeQrCode(text: string): boolean[][] {
  const modules = Array.from(toQR(text, ERROR_CORRECTION_LEVEL_M), Boolean);
  return chunk(modules, Math.sqrt(modules.length));
}
