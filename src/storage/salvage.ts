import * as v from 'valibot';

/** Called by a decoder for each part of a document that it leaves out or replaces. */
export type ReportMalformed = () => void;

/** Returns null if `decode` throws. */
export function tryDecode<Value>(decode: () => Value): Value | null {
  try {
    return decode();
  } catch {
    return null;
  }
}

/** Leaves out each row for which `decodeRow` throws. */
export function salvageRows<Value>(
  rows: readonly unknown[],
  decodeRow: (row: unknown, rowIndex: number) => Value,
  reportMalformed: ReportMalformed,
): Value[] {
  const values: Value[] = [];
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
    try {
      values.push(decodeRow(rows[rowIndex], rowIndex));
    } catch {
      reportMalformed();
    }
  }
  return values;
}

function omitInvalidItems(value: unknown, issues: readonly v.BaseIssue<unknown>[]): unknown {
  const invalidKeys = new Set(issues.map(({ path }) => path?.[0].key));
  if (Array.isArray(value)) return value.filter((_, index) => !invalidKeys.has(index));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).filter(([key]) => !invalidKeys.has(key)));
}

/** An array or a record loses only its invalid items. Any other invalid value becomes `fallback`. */
export function salvageValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  value: unknown,
  fallback: Value,
  reportMalformed: ReportMalformed,
): Value {
  const result = v.safeParse(schema, value);
  if (result.success) return result.output;
  reportMalformed();
  const remainder = v.safeParse(schema, omitInvalidItems(value, result.issues));
  return remainder.success ? remainder.output : fallback;
}
