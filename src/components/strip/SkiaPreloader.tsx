/** Skia is linked into the phone app, so there is nothing to load. */
export function SkiaPreloader(): null {
  return null;
}
