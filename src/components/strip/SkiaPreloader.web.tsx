import { useWebSkia } from './canvas/webSkia';

/** Loads the wasm after the first screen has rendered, so that it is ready for the first strip. */
export function SkiaPreloader(): null {
  useWebSkia();
  return null;
}
