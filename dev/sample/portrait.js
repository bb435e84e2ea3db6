import sharp from 'sharp';
import { FACE_GEOMETRY, FACE_VIEW_BOX } from '../../utils/faceGeometry.js';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

// A region is [x, y, radiusX, radiusY].
const FRONT_DETAILS = {
  hair: 'M65 182C50 110 84 46 150 46C216 46 250 110 235 182C228 140 214 108 190 96C172 88 160 90 150 92C140 90 128 88 110 96C86 108 72 140 65 182Z',
  bunX: 150,
  torso:
    'M107 280C109 318 107 338 96 350C80 364 44 372 10 400H290C256 372 220 364 204 350C193 338 191 318 193 280Z',
  irisXs: [114, 186],
  cheeks: [
    [103, 232, 20, 24],
    [197, 232, 20, 24],
  ],
  forehead: [150, 128, 46, 20],
  chin: [150, 297, 20, 10],
  lines: [
    'M112 134Q150 126 188 134',
    'M118 121Q150 114 182 121M131 238Q116 252 114 272M169 238Q184 252 186 272M91 187l-10 -3M91 191l-9 4M209 187l10 -3M209 191l9 4',
    'M100 202Q114 209 128 201M200 202Q186 209 172 201',
  ],
};

const OBLIQUE_DETAILS = {
  hair: 'M79 136C74 84 108 46 162 46C222 46 256 96 250 156C248 190 238 218 218 240C232 206 236 170 218 172C210 174 206 184 203 194C202 150 186 110 156 96C124 84 90 98 79 136Z',
  bunX: 200,
  torso:
    'M132 290C138 330 133 344 121 352C102 364 64 373 32 400H300V390C266 367 238 358 224 338C212 316 212 280 215 230Z',
  irisXs: [96, 148],
  cheeks: [
    [166, 234, 26, 26],
    [88, 222, 7, 14],
  ],
  forehead: [130, 128, 38, 20],
  chin: [128, 298, 16, 9],
  lines: [
    'M92 134Q126 125 168 136',
    'M98 121Q128 113 160 122M134 238Q152 252 156 272M174 186l10 -3M174 191l9 4',
    'M137 202Q151 209 166 201',
  ],
};

/** Spreads `count` marks evenly. A smaller count keeps the same first marks, as healing skin does. */
function scatterMarks(regions, count, seed, drawMark) {
  return Array.from({ length: count }, (_value, index) => {
    const [x, y, radiusX, radiusY] = regions[index % regions.length];
    const angle = (index + seed) * GOLDEN_ANGLE;
    const distance = Math.sqrt(((index + seed) * Math.SQRT2) % 1);
    const scale = 0.7 + ((index * Math.E) % 0.7);
    return drawMark(
      x + Math.cos(angle) * distance * radiusX,
      y + Math.sin(angle) * distance * radiusY,
      scale,
    );
  }).join('');
}

const drawBlur = ([x, y, radiusX, radiusY], color, opacity) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="url(#${color})" opacity="${opacity}"/>`;

const defineBlur = (id, color) =>
  `<radialGradient id="${id}"><stop offset=".25" stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`;

function drawConditions({ cheeks, forehead, chin, lines }, levels, shade) {
  const [aging, acne, pigmentation, dehydration, sensitization] = levels;
  const widen = ([x, y, radiusX, radiusY]) => [x, y, radiusX * 1.7, radiusY * 1.5];
  return [
    [...cheeks, chin]
      .map((region) => drawBlur(widen(region), 'red', 0.1 + sensitization * 0.17))
      .join(''),
    drawBlur(widen(forehead), 'light', 0.2 - dehydration * 0.06),
    scatterMarks([...cheeks, forehead], Math.round(pigmentation ** 2 * 4), 31, (x, y, scale) =>
      drawBlur(
        [x, y, (2 + pigmentation * 2.4) * scale, (2 + pigmentation * 1.7) * scale],
        'brown',
        0.2 + pigmentation * 0.05,
      ),
    ),
    scatterMarks(
      [...cheeks, forehead, chin],
      Math.round(acne ** 2 * 4.5),
      7,
      (x, y, scale) =>
        drawBlur([x, y, 4.2 * scale, 4.2 * scale], 'red', 0.85) +
        drawBlur([x, y - 0.3, 1.2 * scale, 1.2 * scale], 'light', 0.5),
    ),
    scatterMarks(
      [...cheeks, forehead],
      Math.round(dehydration * 14),
      53,
      (x, y, scale) =>
        `<path d="M${x} ${y}q2 -1 ${4 * scale} 0" fill="none" stroke="#fff" stroke-width=".5" opacity=".35"/>`,
    ),
    `<path d="${lines.slice(0, Math.round(aging)).join('')}" fill="none" stroke="${shade}" stroke-width="1.1" opacity=".8"/>`,
  ].join('');
}

function drawPortrait({ skin, shade, lips, hair, iris, backdrop }, angle, levels) {
  const { paths, transform = 'scale(1)' } = FACE_GEOMETRY[angle];
  const details = angle === 'front' ? FRONT_DETAILS : OBLIQUE_DETAILS;
  const irises = details.irisXs.map(
    (x) =>
      `<circle cx="${x}" cy="186" r="7.6" fill="${iris}"/><circle cx="${x}" cy="185.5" r="3" fill="#120c0a"/><circle cx="${x + 2}" cy="183.5" r="1.2" fill="#fff"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${FACE_VIEW_BOX}" stroke-linecap="round" stroke-linejoin="round">
    <defs>
      ${defineBlur('red', '#B8362F')}${defineBlur('brown', '#4A2410')}${defineBlur('light', '#FFFFFF')}
      <radialGradient id="skin" cy=".52" r=".62"><stop offset=".6" stop-color="${skin}"/><stop offset="1" stop-color="${shade}"/></radialGradient>
      <linearGradient id="neck" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="305" y2="365"><stop stop-color="${shade}"/><stop offset="1" stop-color="${skin}"/></linearGradient>
      <clipPath id="head"><path d="${paths.head}"/></clipPath>
      <clipPath id="eyes"><path d="${paths.eyes}"/></clipPath>
    </defs>
    <rect width="300" height="400" fill="${backdrop}"/>${drawBlur([150, 170, 220, 260], 'light', 0.45)}
    <g transform="${transform}">
      <ellipse cx="${details.bunX}" cy="48" rx="38" ry="29" fill="${hair}"/>
      <path d="${details.torso}" fill="url(#neck)"/>
      <path d="${paths.head}" fill="url(#skin)"/>
      <g clip-path="url(#head)">${drawConditions(details, levels, shade)}</g>
      <path d="${details.hair}" fill="${hair}"/>
      <path d="${paths.ears}" fill="${skin}" stroke="${shade}" stroke-width="1.6"/>
      <path d="${paths.brows}" fill="none" stroke="${hair}" stroke-width="3.4"/>
      <path d="${paths.eyes}" fill="#F8F3EF"/><g clip-path="url(#eyes)">${irises.join('')}</g>
      <path d="${paths.eyes}" fill="none" stroke="#33221C" stroke-width="1.3"/>
      <path d="${paths.nose}" fill="none" stroke="${shade}" stroke-width="2.2"/>
      <path d="${paths.lips}" fill="${lips}"/>
      <path d="${paths.mouthLine}" fill="none" stroke="#4A2020" stroke-width="1" opacity=".6"/>
    </g>
  </svg>`;
}

/** Returns a 1200 by 1600 JPEG of a drawn face whose skin shows the five severity `levels`. */
export function renderPortrait(appearance, angle, levels) {
  return sharp(Buffer.from(drawPortrait(appearance, angle, levels)), { density: 288 })
    .jpeg({ quality: 80 })
    .toBuffer();
}
