function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0').slice(-digitCount);
}

/** Returns a version 7 UUID: 48 bits of `timestampMs`, then random bits from `createUint32`. */
export function createUuid(timestampMs: number, createUint32: () => number): string {
  const time = formatHex(timestampMs, 12);
  const createHex = (digitCount: number): string => formatHex(createUint32(), digitCount);
  return [
    time.slice(0, 8),
    time.slice(8),
    `7${createHex(3)}`,
    `8${createHex(3)}`,
    createHex(4) + createHex(8),
  ].join('-');
}
