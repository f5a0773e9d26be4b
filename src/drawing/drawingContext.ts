import type { SkRect } from '@shopify/react-native-skia';

export interface LineStyle {
  readonly color: string;
  readonly width: number;
  readonly dashLength?: number;
}

export interface FillStyle {
  readonly color: string;
  readonly opacity?: number;
}

/** A subset of Skia's SkPathBuilder, so a new method needs only the browser's version. */
export interface PathBuilder {
  readonly moveTo: (x: number, y: number) => void;
  readonly lineTo: (x: number, y: number) => void;
  readonly addOval: (bounds: SkRect) => void;
}

export type BuildPath = (builder: PathBuilder) => void;

/** The horizontal range that a canvas shows. Drawing outside it may be skipped. */
export interface VisibleRange {
  readonly fromX: number;
  readonly toX: number;
}

/** The primitives behind every drawing, in points. Skia and the browser each implement them. */
export interface DrawingContext extends VisibleRange {
  /** Edges snap to device pixels. */
  readonly fillRects: (style: FillStyle, rects: readonly SkRect[]) => void;
  readonly fillPath: (style: FillStyle, buildPath: BuildPath) => void;
  /** Joins are beveled: a trace has one at every sample, and arcs take half as long again. */
  readonly strokePath: (style: LineStyle, buildPath: BuildPath) => void;
}

export type Drawing = (context: DrawingContext) => void;
