/** Browsers have no announcement API. They read the caller's aria-live or role="alert" element. */
export function useAnnouncement(_text: string): void {}
