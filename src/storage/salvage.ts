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
  const salvageRow = (row: unknown, rowIndex: number): Value[] => {
    const values = tryDecode(() => [decodeRow(row, rowIndex)]);
    if (!values) reportMalformed();
    return values ?? [];
  };
  return tryDecode(() => rows.map(decodeRow)) ?? rows.flatMap(salvageRow);
}

function isRecord(value: unknown): value is Readonly<Record<string, unknown>> {
  return typeof value === 'object' && value !== null;
}

function omitInvalidItems(value: unknown, issues: readonly v.BaseIssue<unknown>[]): unknown {
  const invalidKeys = new Set(issues.map(({ path }) => path?.[0].key));
  if (Array.isArray(value)) return value.filter((_, index) => !invalidKeys.has(index));
  if (!isRecord(value)) return value;
  return Object.fromEntries(Object.entries(value).filter(([key]) => !invalidKeys.has(key)));
}

/** An array or a record loses only its invalid items. Any other invalid value becomes undefined. */
export function salvageValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  value: unknown,
  reportMalformed: ReportMalformed,
): Value | undefined {
  const result = v.safeParse(schema, value);
  if (result.success) return result.output;
  reportMalformed();
  const remainder = v.safeParse(schema, omitInvalidItems(value, result.issues));
  return remainder.success ? remainder.output : undefined;
}

type FieldSchemas = Readonly<Record<string, v.GenericSchema>>;

export type SalvagedFields<Schemas extends FieldSchemas> = {
  readonly [Field in keyof Schemas]?: v.InferOutput<Schemas[Field]>;
};

/** Omits each field of `data` that has no schema, or of which nothing can be salvaged. */
export function salvageFields<Schemas extends FieldSchemas>(
  schemas: Schemas,
  data: unknown,
  reportMalformed: ReportMalformed,
): SalvagedFields<Schemas> {
  const fields: Record<string, unknown> = {};
  if (!isRecord(data)) {
    reportMalformed();
    return fields;
  }
  for (const field in data) {
    if (data[field] === undefined || !Object.hasOwn(schemas, field)) continue;
    const value = salvageValue(schemas[field]!, data[field], reportMalformed);
    if (value !== undefined) fields[field] = value;
  }
  return fields;
}
