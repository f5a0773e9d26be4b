async function registerServiceWorker(): Promise<void> {
  // Precaching starts after the first screen's fonts, so that it does not compete with them.
  await document.fonts.ready;
  try {
    await navigator.serviceWorker.register('/sw.js');
  } catch (error) {
    console.warn('Service worker registration failed, so the app requires a network', error);
  }
}

/** Caches the app's files, and asks the browser not to evict them or the learner's progress. */
export function enableOfflineUse(): void {
  // Only an export contains sw.js.
  if (__DEV__) return;
  window.addEventListener('load', () => void registerServiceWorker());
  // Firefox shows a prompt for this, so it waits until the learner has used the page.
  window.addEventListener('click', () => void navigator.storage.persist(), {
    once: true,
    capture: true,
  });
}
