/** Such as "1 strip" or "1,200 strips". */
export function formatQuantity(count: number, noun: string, plural = `${noun}s`): string {
  // toLocaleString constructs a formatter, which is too slow for the rows of a list.
  const digits = count < 1000 ? String(count) : count.toLocaleString('en-GB');
  return `${digits} ${count === 1 ? noun : plural}`;
}
