import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Replaces the picture at `originalUri` with a smaller JPEG file, and returns that file's URI. */
export async function resizePicture(originalUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(originalUri);
  // Rendering applies the EXIF orientation, which can swap the camera's width and height.
  const originalImage = await context.renderAsync();
  const { width, height } = originalImage;
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));

  const resizedImage = await context.resize({ width: Math.round(width * scale) }).renderAsync();
  const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

  // A 12-megapixel bitmap holds 48 MB of native memory until it is released.
  for (const nativeObject of [context, originalImage, resizedImage]) nativeObject.release();
  new File(originalUri).delete();
  return uri;
}
