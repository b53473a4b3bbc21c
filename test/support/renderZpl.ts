import { execFileSync } from "node:child_process";
import { join } from "node:path";

interface RenderedZpl {
  darkPixelCount: number;
  qrCodeText: string | null;
}

/** Renders in a child process, because the renderer's WebAssembly runtime delays Jest's exit. */
export function renderZpl(zpl: string, widthDots: number, lengthDots: number): RenderedZpl {
  const output = execFileSync(process.execPath, [join(__dirname, "zplRendererProcess.js")], {
    input: JSON.stringify({ zpl, widthDots, lengthDots }),
    encoding: "utf8",
  });
  return JSON.parse(output) as RenderedZpl;
}
