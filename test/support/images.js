import sharp from 'sharp';

/** A blue image whose top left quadrant is red, so that any rotation or mirroring shows. */
export function drawMarkedImage(width, height) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="blue"/><rect width="50%" height="50%" fill="red"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** Returns the name of the red quadrant of an image from `drawMarkedImage`. */
export async function findMarkedQuadrant(bytes) {
  const redLevels = await sharp(bytes)
    .resize(2, 2, { fit: 'fill' })
    .extractChannel('red')
    .raw()
    .toBuffer();
  return ['top left', 'top right', 'bottom left', 'bottom right'][
    redLevels.findIndex((level) => level > 127)
  ];
}

export const drawSolidJpeg = (background, width = 30, height = 40) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export const SMALL_JPEG = await drawMarkedImage(30, 40).jpeg().toBuffer();
