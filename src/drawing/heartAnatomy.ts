import type { BlockSite, Chambers, Pathway, Site } from '@/ecg/heart/heartEvents';

// The heart faces the learner, so its right side is on the left. Coordinates are written in the
// artwork's own units, and exported in points.
const PT_PER_UNIT = 0.92;
const ORIGIN = { x: 15, y: 6 };
const POINTS_PER_SEGMENT = 12;
const POINTS_PER_ELLIPSE = 40;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export type FlattenedPath = readonly Point[];

function createPoint(x: number, y: number): Point {
  return { x: (x - ORIGIN.x) * PT_PER_UNIT, y: (y - ORIGIN.y) * PT_PER_UNIT };
}

/** `progress` runs from 0 at the first point to 1 at the last. */
export function getPointAlong(polyline: FlattenedPath, progress: number): Point {
  'worklet';
  const position = progress * (polyline.length - 1);
  const from = polyline[Math.floor(position)] as Point;
  const to = polyline[Math.ceil(position)] as Point;
  const fraction = position % 1;
  return { x: from.x + fraction * (to.x - from.x), y: from.y + fraction * (to.y - from.y) };
}

/** De Casteljau's algorithm, for a Bézier curve of any degree. */
function getBezierPoint(controls: FlattenedPath, progress: number): Point {
  if (controls.length <= 2) return getPointAlong(controls, progress);
  const reducedControls = controls
    .slice(1)
    .map((_, index) => getPointAlong(controls.slice(index, index + 2), progress));
  return getBezierPoint(reducedControls, progress);
}

/** Takes SVG path data with one absolute M, then absolute L, Q and C commands. */
function flattenPath(pathData: string): FlattenedPath {
  const polyline: Point[] = [];
  for (const command of pathData.split(/[LQC]/)) {
    const points = [...command.matchAll(/(\d+) (\d+)/g)].map(([, x, y]) =>
      createPoint(Number(x), Number(y)),
    );
    const controls = [...polyline.slice(-1), ...points];
    const pointCount = controls.length > 2 ? POINTS_PER_SEGMENT : 1;
    for (let index = 1; index <= pointCount; index += 1) {
      polyline.push(getBezierPoint(controls, index / pointCount));
    }
  }
  return polyline;
}

/** Starts at startTurn, counted clockwise from three o'clock. A direction of 1 is clockwise. */
function createFlutterCircuit(startTurn: number, direction: 1 | -1): FlattenedPath {
  return Array.from({ length: POINTS_PER_ELLIPSE + 1 }, (_, index) => {
    const angle = 2 * Math.PI * (startTurn + (direction * index) / POINTS_PER_ELLIPSE);
    return createPoint(64 + 21 * Math.cos(angle), 72 + 18 * Math.sin(angle));
  });
}

export const VENA_CAVA = flattenPath('M42 44L42 14Q52 8 62 14L62 40');

export const MUSCLE = flattenPath(
  'M52 34C30 38 18 62 22 92C24 104 27 110 30 118C42 154 84 186 132 196C153 200 167 187 173 166C183 134 179 104 166 84C172 58 160 32 134 28C118 25 104 30 96 38C86 28 68 30 52 34',
);

/** The right chamber, then the left. Each outline runs counterclockwise, as the muscle's does. */
export const CHAMBER_OUTLINES: Readonly<Record<Chambers, readonly FlattenedPath[]>> = {
  atria: [
    'M54 43C36 47 28 68 32 90C33 97 35 103 40 102C55 99 70 95 83 89C91 84 92 60 89 50C85 40 66 40 54 43',
    'M103 48C100 58 100 70 101 77Q102 83 109 82C122 79 138 78 150 78Q157 78 158 70C159 54 150 40 132 37C120 35 106 39 103 48',
  ].map(flattenPath),
  ventricles: [
    'M46 119C57 141 80 162 104 171Q111 173 108 165C100 146 93 126 88 108Q86 101 79 104C69 108 59 110 50 112Q44 114 46 119',
    'M112 103C118 126 128 150 138 170Q142 177 148 173C153 169 156 164 158 156C163 135 161 113 155 96Q153 90 146 90C137 90 126 92 117 94Q110 96 112 103',
  ].map(flattenPath),
};

/** The slope of the valves, across which no wavefront passes. */
export const VALVE_PLANE_RADIANS = -0.215;

/** A rectangle at the slope of the valves, which holds one pair of chambers and not the other. */
interface ChamberBounds {
  readonly center: Point;
  readonly width: number;
  readonly height: number;
}

export const CHAMBER_BOUNDS: Readonly<Record<Chambers, ChamberBounds>> = {
  atria: { center: createPoint(90, 64), width: 136 * PT_PER_UNIT, height: 63 * PT_PER_UNIT },
  ventricles: { center: createPoint(107, 139), width: 124 * PT_PER_UNIT, height: 91 * PT_PER_UNIT },
};

/** Measures `point` from the top left corner of the chambers' bounds, along their sides. */
export function convertToBoundsFrame(point: Point, chambers: Chambers): Point {
  const { center, width, height } = CHAMBER_BOUNDS[chambers];
  const [offsetX, offsetY] = [point.x - center.x, point.y - center.y];
  const [cos, sin] = [Math.cos(VALVE_PLANE_RADIANS), Math.sin(VALVE_PLANE_RADIANS)];
  return {
    x: width / 2 + offsetX * cos + offsetY * sin,
    y: height / 2 - offsetX * sin + offsetY * cos,
  };
}

export const SITE_POINTS: Readonly<Record<Site, Point>> = {
  sinus: createPoint(48, 52),
  highAtrial: createPoint(76, 48),
  midAtrial: createPoint(38, 77),
  lowAtrial: createPoint(66, 92),
  leftAtrial: createPoint(142, 49),
  paced: createPoint(80, 58),
  junctional: createPoint(93, 91),
  junctionalFocus: createPoint(99, 106),
  septum: createPoint(120, 160),
  highRight: createPoint(56, 120),
  highLeft: createPoint(147, 100),
  lowRight: createPoint(92, 158),
  lowLeft: createPoint(146, 165),
  accessoryInsertion: createPoint(152, 98),
  ventricularLead: createPoint(102, 165),
};

export const PATHWAY_LINES: Readonly<Record<Pathway, readonly FlattenedPath[]>> = {
  internodal: ['M48 52C50 76 68 90 93 91', 'M48 52C68 56 86 70 93 91'].map(flattenPath),
  interatrial: [flattenPath('M48 52C74 42 108 48 136 56')],
  avNode: [flattenPath('M93 91')],
  his: [flattenPath('M93 91Q98 100 100 110')],
  lowerHis: [flattenPath('M99 106L100 110')],
  bifurcation: [flattenPath('M100 110')],
  bundleBranches: ['M100 110C100 130 112 156 119 175', 'M100 110C112 128 120 156 132 178'].map(
    flattenPath,
  ),
  purkinje: [
    'M119 175Q121 186 108 182C78 172 50 148 38 120',
    'M132 178Q141 192 154 182C170 166 174 130 165 100',
  ].map(flattenPath),
  retrograde: [flattenPath('M99 106Q97 98 93 91')],
  accessory: [flattenPath('M151 70Q166 83 152 98')],
  slowPathway: [flattenPath('M89 77C70 84 80 111 99 104')],
  fastPathway: [flattenPath('M99 104C116 97 107 71 89 77')],
  counterclockwiseFlutter: [createFlutterCircuit(0.35, -1)],
  clockwiseFlutter: [createFlutterCircuit(0, 1)],
};

/** Each runs down the superior vena cava to the site that it paces. */
export const PACING_LEADS: Readonly<Partial<Record<Site, FlattenedPath>>> = {
  paced: flattenPath('M55 7C55 30 56 48 62 62Q72 78 80 58'),
  ventricularLead: flattenPath('M50 7C50 30 57 44 57 66C57 112 76 146 102 165'),
};

/** The points around which the wavelets of fibrillation wander. */
export const WAVELET_CENTERS: Readonly<Record<Chambers, FlattenedPath>> = {
  atria: flattenPath('M44 86L58 56L78 74L114 68L126 46L146 64'),
  ventricles: flattenPath('M60 124L82 120L92 154L126 108L150 116L142 154'),
};

export const BLOCK_LINES: Readonly<Record<BlockSite, FlattenedPath>> = {
  avNode: flattenPath('M83 102L108 92'),
  belowNode: flattenPath('M91 124L116 114'),
  eitherLevel: flattenPath('M89 79C66 86 82 133 105 126C128 119 112 72 89 79'),
  eitherBranch: flattenPath('M102 116C81 123 92 157 114 150C135 143 123 109 102 116'),
};
