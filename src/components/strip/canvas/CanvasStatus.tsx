/** Skia is linked into the phone app, so there is no load to report. */
export function CanvasStatus(): null {
  return null;
}
