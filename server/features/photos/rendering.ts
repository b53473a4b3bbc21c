import sharp, { type Sharp } from "sharp";

const THUMBNAIL_SIDE_PIXELS = 400;
const STAMPED_SIDE_PIXELS = 1600;
/** A narrower photo is padded to this width, so that its caption stays legible. */
const MIN_CAPTION_WIDTH_PIXELS = 480;
const CAPTION_WIDTH_EMS = 28;
const CAPTION_HEIGHT_EMS = 2;
const BACKGROUND_COLOUR = "black";

/** The font comes from a package, because a server may have none installed. */
const CAPTION_FONT_PATH =
  require.resolve("@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf");

/** sharp omits metadata from its output, so the EXIF orientation is applied to the pixels. */
function resizePhoto(original: Buffer, maxSidePixels: number): Sharp {
  return sharp(original)
    .autoOrient()
    .resize(maxSidePixels, maxSidePixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: BACKGROUND_COLOUR });
}

export function renderThumbnail(original: Buffer): Promise<Buffer> {
  return resizePhoto(original, THUMBNAIL_SIDE_PIXELS).jpeg().toBuffer();
}

/** Adds `caption`, which is Pango markup, in a band below the photo, where it hides no evidence. */
export async function renderStampedPhoto(original: Buffer, caption: string): Promise<Buffer> {
  const { data, info } = await resizePhoto(original, STAMPED_SIDE_PIXELS)
    .raw()
    .toBuffer({ resolveWithObject: true });

  const width = Math.max(info.width, MIN_CAPTION_WIDTH_PIXELS);
  const fontSize = Math.round(width / CAPTION_WIDTH_EMS);
  const bandHeight = fontSize * CAPTION_HEIGHT_EMS;
  const text = {
    text: `<span foreground="white">${caption}</span>`,
    font: `JetBrains Mono Bold ${fontSize}px`,
    fontfile: CAPTION_FONT_PATH,
    rgba: true,
  };
  const band = await sharp({
    create: { width, height: bandHeight, channels: 3, background: BACKGROUND_COLOUR },
  })
    .composite([{ input: { text } }])
    .png()
    .toBuffer();

  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
    .extend({ right: width - info.width, bottom: bandHeight, background: BACKGROUND_COLOUR })
    .composite([{ input: band, gravity: "south" }])
    .jpeg()
    .toBuffer();
}
