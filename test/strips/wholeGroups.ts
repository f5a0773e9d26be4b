const PAUSE_RATIO = 1.3;

/** The R-R intervals of a second-degree block that make whole repeats of its pattern of pauses. */
export function sliceWholeGroups(rrMs: readonly number[]): number[] {
  const pattern = rrMs.map((ms) => (ms > PAUSE_RATIO * Math.min(...rrMs) ? 'P' : 'c')).join('');
  const period =
    [...pattern].findIndex((_, index) => pattern.startsWith(pattern.slice(index + 1))) + 1;
  return rrMs.slice(0, rrMs.length - (rrMs.length % period));
}
