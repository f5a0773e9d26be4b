import { useEffect } from 'react';

async function registerServiceWorker(): Promise<void> {
  try {
    await navigator.serviceWorker.register('/sw.js');
  } catch (error) {
    console.warn('Service worker registration failed, so the app requires a network', error);
  }
}

function requestPersistentStorage(): void {
  void navigator.storage.persist();
}

/**
 * Caches the app's files, and asks the browser not to evict them or the learner's progress. It
 * mounts with the first screen, so that precaching does not compete with that screen's downloads.
 */
export function OfflineSupport(): null {
  useEffect(() => {
    // Only an export contains sw.js.
    if (__DEV__) return;
    void registerServiceWorker();
    // Firefox shows a prompt for this request, so it waits until the learner has used the page.
    window.addEventListener('click', requestPersistentStorage, { once: true, capture: true });
  }, []);
  return null;
}
