import type { Colors } from '@/design/colors';
import { HEART_SIZE } from '@/design/heartMetrics';
import type { BlockSite, Pathway, Site } from '@/ecg/heart/heartEvents';

import type { BuildPath, DrawingContext } from './drawingContext';
import {
  BLOCK_LINES,
  CHAMBER_OUTLINES,
  MUSCLE,
  PACING_LEADS,
  PATHWAY_LINES,
  SITE_POINTS,
  VENA_CAVA,
  type Point,
  type FlattenedPath,
} from './heartAnatomy';

const ATRIAL_PATHWAYS: readonly Pathway[] = ['internodal', 'interatrial'];
const VENTRICULAR_PATHWAYS: readonly Pathway[] = ['his', 'bundleBranches', 'purkinje'];

const ABNORMAL_PATHWAYS: readonly Pathway[] = [
  'accessory',
  'slowPathway',
  'fastPathway',
  'counterclockwiseFlutter',
  'clockwiseFlutter',
];

/** Counterclockwise, like the muscle. */
const FRAME: FlattenedPath = [
  { x: 0, y: 0 },
  { x: 0, y: HEART_SIZE.height },
  { x: HEART_SIZE.width, y: HEART_SIZE.height },
  { x: HEART_SIZE.width, y: 0 },
];

/** Wound the other way, they cut holes in a fill. */
const CHAMBER_HOLES = Object.values(CHAMBER_OUTLINES)
  .flat()
  .map((outline) => [...outline].reverse());

function tracePolylines(polylines: readonly FlattenedPath[]): BuildPath {
  return (builder) => {
    for (const polyline of polylines) {
      polyline.forEach(({ x, y }, index) =>
        index === 0 ? builder.moveTo(x, y) : builder.lineTo(x, y),
      );
    }
  };
}

function traceCircle({ x, y }: Point, diameter: number): BuildPath {
  return (builder) =>
    builder.addOval({
      x: x - diameter / 2,
      y: y - diameter / 2,
      width: diameter,
      height: diameter,
    });
}

function drawMuscle(context: DrawingContext, colors: Colors): void {
  const outlineStyle = { color: colors.largeBox, width: HEART_SIZE.outline };
  context.fillPath({ color: colors.card }, tracePolylines([FRAME, ...CHAMBER_HOLES]));
  context.fillPath({ color: colors.muscle }, tracePolylines([VENA_CAVA]));
  context.strokePath(outlineStyle, tracePolylines([VENA_CAVA]));
  context.fillPath({ color: colors.muscle }, tracePolylines([MUSCLE, ...CHAMBER_HOLES]));
  context.strokePath(outlineStyle, tracePolylines([MUSCLE]));
}

function drawPathways(context: DrawingContext, pathways: readonly Pathway[], color: string): void {
  const polylines = pathways.flatMap((pathway) => PATHWAY_LINES[pathway]);
  context.strokePath({ color, width: HEART_SIZE.pathway }, tracePolylines(polylines));
}

function drawPacingLead(context: DrawingContext, site: Site, color: string): void {
  const lead = PACING_LEADS[site];
  if (!lead) return;
  context.strokePath({ color, width: HEART_SIZE.lead }, tracePolylines([lead]));
  context.fillPath({ color }, traceCircle(SITE_POINTS[site], HEART_SIZE.leadTip));
}

/** What one strip uses, without repeats. */
interface HeartParts {
  readonly pathways: readonly Pathway[];
  readonly firingSites: readonly Site[];
}

/** An opaque stencil in the card's color. Only what lies behind its four chambers shows through. */
export function drawHeart(context: DrawingContext, parts: HeartParts, colors: Colors): void {
  drawMuscle(context, colors);
  const hasSinusImpulses = parts.firingSites.includes('sinus');
  drawPathways(
    context,
    ATRIAL_PATHWAYS,
    hasSinusImpulses ? colors.conductionSystem : colors.largeBox,
  );
  drawPathways(context, VENTRICULAR_PATHWAYS, colors.conductionSystem);
  for (const node of [SITE_POINTS.sinus, SITE_POINTS.junctional]) {
    context.fillPath({ color: colors.conductionSystem }, traceCircle(node, HEART_SIZE.node));
  }
  const abnormalPathways = parts.pathways.filter((pathway) => ABNORMAL_PATHWAYS.includes(pathway));
  drawPathways(context, abnormalPathways, colors.accent);
  for (const site of parts.firingSites) drawPacingLead(context, site, colors.accent);
}

/** A bar across the pathway, or a dashed ring around the region that holds the block. */
export function drawBlock(context: DrawingContext, site: BlockSite, color: string): void {
  const isLocated = site === 'avNode' || site === 'belowNode';
  const style = isLocated
    ? { color, width: HEART_SIZE.blockLine }
    : { color, width: HEART_SIZE.blockRegionLine, dashLength: HEART_SIZE.blockRegionDash };
  context.strokePath(style, tracePolylines([BLOCK_LINES[site]]));
}
