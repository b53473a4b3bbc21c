import sharp from "sharp";

export function createJpeg({
  width = 320,
  height = 240,
  background = "#2560AE",
} = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
