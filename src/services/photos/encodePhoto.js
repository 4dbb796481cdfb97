import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_LONG_EDGE_PX = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encodes an image, which drops its EXIF and GPS data. Returns `{ uri, width, height }`. */
export async function encodePhoto(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects = [context];
  try {
    // The picker can report a size of 0 and resize() upscales, so measure the decoded image.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > MAX_LONG_EDGE_PX) {
      const longEdge = image.width >= image.height ? 'width' : 'height';
      image = await context.resize({ [longEdge]: MAX_LONG_EDGE_PX }).renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
