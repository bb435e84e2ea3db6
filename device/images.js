import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

/** The system picker needs no permission. Returns `{uri, fileName, width, height}` for each pick. */
async function pickImages(selectionLimit) {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  });
  return result.assets ?? [];
}

async function recoverPickedImages() {
  const result = await getPendingResultAsync();
  return result?.assets ?? [];
}

/**
 * Decodes `uri` upright, and saves a JPEG without metadata for each rendition that
 * `planRenditions({width, height})` returns. Returns `{uri, width, height}` for each.
 */
async function renderJpegs(uri, planRenditions) {
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects = [context];
  async function renderImage() {
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  try {
    const { width, height } = await renderImage();
    const jpegs = [];
    for (const rendition of planRenditions({ width, height })) {
      if (rendition.isRotated) context.rotate(90);
      if (rendition.isFlipped) context.flip('horizontal');
      if (rendition.resize) context.resize(rendition.resize);
      const image = await renderImage();
      jpegs.push(await image.saveAsync({ format: SaveFormat.JPEG, compress: rendition.quality }));
    }
    return jpegs;
  } finally {
    nativeObjects.forEach((object) => object.release());
  }
}

export const images = { pickImages, recoverPickedImages, renderJpegs };
