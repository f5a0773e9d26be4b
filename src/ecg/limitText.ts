import { formatLimits, type IntervalUnit } from './formatInterval';
import { MAX_NORMAL_PR_MS, MIN_NORMAL_PR_MS, MIN_WIDE_QRS_MS } from './normalLimits';

// Courses and exams differ in their unit, so a limit is always cited in both.

export function citeMinPr(unit: IntervalUnit): string {
  return formatLimits([MIN_NORMAL_PR_MS], unit);
}

export function citeMaxPr(unit: IntervalUnit): string {
  return formatLimits([MAX_NORMAL_PR_MS], unit);
}

export function citeNormalPr(unit: IntervalUnit): string {
  return formatLimits([MIN_NORMAL_PR_MS, MAX_NORMAL_PR_MS], unit);
}

export function citeWideQrs(unit: IntervalUnit): string {
  return formatLimits([MIN_WIDE_QRS_MS], unit);
}
