export const PAPER_SPEED_MM_PER_S = 25;
export const PAPER_GAIN_MM_PER_MV = 10;
export const SMALL_BOX_MS = 1000 / PAPER_SPEED_MM_PER_S;
export const SMALL_BOXES_PER_LARGE_BOX = 5;
export const LARGE_BOX_MS = SMALL_BOX_MS * SMALL_BOXES_PER_LARGE_BOX;
export const MS_PER_MINUTE = 60_000;

/** Samples stay within these limits, so one height of paper holds every strip. */
export const TRACE_MAX_MV = 2;
export const TRACE_MIN_MV = -1.2;

/** The marked six seconds start at the left edge, on a 10 s strip too. */
export const COUNTING_WINDOW_MS = 6000;
