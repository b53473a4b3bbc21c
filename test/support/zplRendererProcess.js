// Reads `{ zpl, widthDots, lengthDots }` from standard input, and writes a `RenderedZpl` as JSON.
const { Buffer } = require("node:buffer");
const { readFileSync } = require("node:fs");

const decodeQrCode = require("jsqr");
const { PNG } = require("pngjs");
const { ready } = require("zpl-renderer-js");

const DOTS_PER_MM = 8;
const BYTES_PER_PIXEL = 4;
const MAX_DARK_VALUE = 127;

function countDarkPixels({ data }) {
  let count = 0;
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    if (data[offset] <= MAX_DARK_VALUE) count++;
  }
  return count;
}

async function renderInput() {
  const { zpl, widthDots, lengthDots } = JSON.parse(readFileSync(0, "utf8"));
  const { api } = await ready;
  const [widthMm, lengthMm] = [widthDots / DOTS_PER_MM, lengthDots / DOTS_PER_MM];
  const base64 = await api.zplToBase64Async(zpl, widthMm, lengthMm, DOTS_PER_MM);
  const image = PNG.sync.read(Buffer.from(base64, "base64"));
  const qrCode = decodeQrCode(new Uint8ClampedArray(image.data), image.width, image.height);
  return { darkPixelCount: countDarkPixels(image), qrCodeText: qrCode?.data ?? null };
}

renderInput().then((result) => process.stdout.write(JSON.stringify(result), () => process.exit()));
