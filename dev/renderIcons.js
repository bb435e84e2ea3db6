// Regenerates assets/ from the mark in utils/drawings.js. Run with `node dev/renderIcons.js`.
import { join } from 'node:path';
import sharp from 'sharp';
import { drawMark } from '../utils/drawings.js';
import { renderSvg } from '../utils/html.js';
import { palette } from '../utils/theme.js';

const ICONS = [
  { fileName: 'icon.png', color: palette.page, padding: 20, background: palette.primary },
  { fileName: 'adaptive-icon.png', color: palette.page, padding: 50 },
  { fileName: 'splash-icon.png', color: palette.primary, padding: 16 },
];

for (const { fileName, color, padding, background } of ICONS) {
  const size = 100 + 2 * padding;
  const svg = renderSvg({ ...drawMark(color), viewBox: `${-padding} ${-padding} ${size} ${size}` });
  await sharp(Buffer.from(svg.text))
    .resize(1024, 1024)
    .flatten(background ? { background } : false)
    .toFile(join(import.meta.dirname, '../assets', fileName));
}
