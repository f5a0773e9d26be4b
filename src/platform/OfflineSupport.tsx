/** An installed phone app already holds its files, and the system never evicts its storage. */
export function OfflineSupport(): null {
  return null;
}
