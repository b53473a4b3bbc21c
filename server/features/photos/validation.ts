import pLimit from "p-limit";
import sharp from "sharp";

import { createFieldError } from "../../http/HttpError";

/** A small file can declare a huge image. sharp checks this limit against the header alone. */
const MAX_PIXEL_COUNT = 50_000_000;

/** Checked before decoding, so that sharp's other decoders, such as SVG, never read an upload. */
const IMAGE_FORMATS = [
  { mediaType: "image/jpeg", extension: "jpg", signature: Buffer.from("ffd8ff", "hex") },
  { mediaType: "image/png", extension: "png", signature: Buffer.from("89504e470d0a1a0a", "hex") },
];
type ImageFormat = (typeof IMAGE_FORMATS)[number];

// No photo is decoded twice in a row, so a cache would only hold memory.
sharp.cache(false);

/** Decoding the largest image can take 200 MB. */
export const limitDecoding = pLimit(2);

/** A JPEG decoder reads all of the data for this size too, in half the time. */
const VALIDATION_SIDE_PIXELS = 32;

/** Decodes `content` and returns its format, or throws 400. */
export async function validateImage(content: Buffer): Promise<ImageFormat> {
  const format = IMAGE_FORMATS.find(({ signature }) =>
    signature.equals(content.subarray(0, signature.length)),
  );
  if (!format) throw createFieldError({ file: "Expected a JPEG or PNG image" });

  try {
    await limitDecoding(() =>
      sharp(content, { limitInputPixels: MAX_PIXEL_COUNT })
        .resize(VALIDATION_SIDE_PIXELS, VALIDATION_SIDE_PIXELS, { fit: "fill" })
        .raw()
        .toBuffer(),
    );
  } catch {
    throw createFieldError({
      file: `Expected a complete image of at most ${MAX_PIXEL_COUNT} pixels`,
    });
  }
  return format;
}
