import { toQR } from "toqr";

/** Returns an SVG path in which each module is one unit wide. */
export function drawQrCode(text: string): { path: string; moduleCount: number } {
  const modules = toQR(text);
  const moduleCount = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % moduleCount} ${Math.floor(index / moduleCount)}h1v1h-1z` : "",
  );
  return { path: squares.join(""), moduleCount };
}
