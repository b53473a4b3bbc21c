import jsQR from "jsqr";
import sharp from "sharp";

const MAX_DARK_VALUE = 127;

export async function countDarkPixels(image: Buffer): Promise<number> {
  const pixels = await sharp(image).extractChannel(0).raw().toBuffer();
  return pixels.filter((value) => value <= MAX_DARK_VALUE).length;
}

export async function readQrCode(image: Buffer): Promise<string | undefined> {
  const { data, info } = await sharp(image)
    .toColourspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
