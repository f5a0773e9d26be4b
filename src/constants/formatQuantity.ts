/** Such as "1 strip" or "1,200 strips". `noun` must take a regular plural. */
export function formatQuantity(count: number, noun: string): string {
  // toLocaleString constructs a formatter, which is too slow for the rows of a list.
  const digits = count < 1000 ? String(count) : count.toLocaleString('en-GB');
  return `${digits} ${noun}${count === 1 ? '' : 's'}`;
}
