import { chunk } from "es-toolkit";
import { toQR } from "toqr";

const ERROR_CORRECTION_LEVEL_M = 0;

/** Returns the side of the QR code for `text` in modules, and an SVG path in that unit. */
export function drawQrCode(text: string): { path: string; moduleCount: number } {
  const modules = Array.from(toQR(text, ERROR_CORRECTION_LEVEL_M), Boolean);
  const moduleCount = Math.sqrt(modules.length);
  const path = chunk(modules, moduleCount)
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")))
    .join("");
  return { path, moduleCount };
}
