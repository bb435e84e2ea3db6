import { FACE_GEOMETRY, FACE_VIEW_BOX } from './faceGeometry.js';
import { palette } from './theme.js';

// A drawing is `{viewBox, paths}`, where each path holds SVG attributes. Screens and PDFs render
// the same drawings.

export const FACE_MAP_BOX = { x: 40, y: 48, width: 220, height: 280 };

export const ZONE_ELLIPSES = [
  { zone: 'forehead', x: 150, y: 114, radiusX: 54, radiusY: 28 },
  { zone: 'nose', x: 150, y: 207, radiusX: 16, radiusY: 23 },
  { zone: 'cheeks', x: 102, y: 229, radiusX: 23, radiusY: 25 },
  { zone: 'cheeks', x: 198, y: 229, radiusX: 23, radiusY: 25 },
  { zone: 'chin', x: 150, y: 299, radiusX: 23, radiusY: 15 },
];

function traceEllipse(x, y, radiusX, radiusY = radiusX) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

const strokePath = (d, stroke, strokeWidth) => ({ d, fill: 'none', stroke, strokeWidth });

const PORE_CENTERS = [
  [-7, -5],
  [7, -5],
  [0, 6],
];

const tracePores = (radiusX, radiusY) =>
  PORE_CENTERS.map(([x, y]) => traceEllipse(x, y, radiusX, radiusY)).join('');

const PORE_PATHS = {
  'fine/round': [{ d: tracePores(1.3), fill: palette.primaryText }],
  'enlarged/round': [strokePath(tracePores(4), palette.primaryText, 1.4)],
  'oval/elongated': [strokePath(tracePores(2.2, 5), palette.primaryText, 1.4)],
  congested: [
    strokePath(tracePores(4.4), palette.primaryText, 1.2),
    { d: tracePores(2.5), fill: palette.text },
  ],
};

export const drawPoreShape = (shape) => ({ viewBox: '-14 -14 28 28', paths: PORE_PATHS[shape] });

export function drawFaceOutline(angle, color, strokeWidth) {
  const { paths, transform } = FACE_GEOMETRY[angle];
  const outline = strokePath(Object.values(paths).join(''), color, strokeWidth);
  return { viewBox: FACE_VIEW_BOX, paths: [{ ...outline, transform }] };
}

/** A light outline with a dark halo, so that it shows on any skin tone and backdrop. */
export function drawCameraGuide(angle) {
  const { paths, transform } = FACE_GEOMETRY[angle];
  const contour = paths.head + paths.ears + paths.neck;
  const features = `${paths.eyes}${paths.nose}${paths.mouthLine}M14 187H40M260 187H286`;
  const guidePaths = [
    strokePath(contour + features, 'rgba(0, 0, 0, 0.2)', 2.6),
    strokePath(contour, 'rgba(255, 255, 255, 0.9)', 1.4),
    strokePath(features, 'rgba(255, 255, 255, 0.7)', 1),
  ];
  return { viewBox: FACE_VIEW_BOX, paths: guidePaths.map((path) => ({ ...path, transform })) };
}

/** `pores` maps each zone to its shape, or to null. */
export function drawFaceMap(pores, activeZone) {
  const { head, ...features } = FACE_GEOMETRY.front.paths;
  const zonePaths = ZONE_ELLIPSES.flatMap(({ zone, x, y, radiusX, radiusY }) => [
    {
      d: traceEllipse(x, y, radiusX, radiusY),
      fill: zone === activeZone ? palette.primaryBorder : palette.surface,
      stroke: zone === activeZone ? palette.primaryText : palette.borderStrong,
      strokeWidth: zone === activeZone ? 2.2 : 1.2,
    },
    ...(PORE_PATHS[pores[zone]] ?? []).map((path) => ({
      ...path,
      transform: `translate(${x} ${y})`,
    })),
  ]);
  return {
    viewBox: Object.values(FACE_MAP_BOX).join(' '),
    paths: [
      { ...strokePath(head, palette.controlOutline, 1.5), fill: palette.page },
      strokePath(Object.values(features).join(''), palette.controlOutline, 1.5),
      ...zonePaths,
    ],
  };
}

export const TREND_BOX = { width: 300, height: 54 };

/** A line through severity levels 0 to 3, one point for each visit, over a rule for each level. */
export function drawTrend(levels) {
  const margin = 6;
  const { width, height } = TREND_BOX;
  const stepX = (width - 2 * margin) / Math.max(1, levels.length - 1);
  const getY = (level) => height - margin - (level * (height - 2 * margin)) / 3;
  const points = levels.map((level, index) => [margin + index * stepX, getY(level)]);
  const rules = [0, 1, 2, 3].map((level) => `M0 ${getY(level)}H${width}`);
  const markers = points.map(([x, y]) => traceEllipse(x, y, Math.min(4, stepX / 3)));
  return {
    viewBox: `0 0 ${width} ${height}`,
    paths: [
      strokePath(rules.join(''), palette.border, 1),
      strokePath(`M${points.map((point) => point.join(' ')).join('L')}`, palette.primary, 2),
      { d: markers.join(''), fill: palette.primaryText },
    ],
  };
}

/** Three segments, filled up to a severity level from 0 to 3. */
export function drawSeverityMeter(level) {
  const paths = [0, 1, 2].map((index) =>
    strokePath(`M${3 + index * 18} 3h10`, index < level ? palette.primary : palette.border, 5),
  );
  return { viewBox: '0 0 52 6', paths };
}

/** Skinloupe's mark: a loupe over a drop. */
export function drawMark(color) {
  return {
    viewBox: '0 0 100 100',
    paths: [
      strokePath(traceEllipse(44, 44, 30), color, 6),
      strokePath('M67 67L86 86', color, 9),
      { d: 'M44 26C50 35 56 41 56 49A12 12 0 0 1 32 49C32 41 38 35 44 26Z', fill: color },
    ],
  };
}
