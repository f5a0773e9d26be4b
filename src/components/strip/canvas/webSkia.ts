import type { Skia } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

type WebSkia =
  | { readonly status: 'loading' | 'failed' }
  | { readonly status: 'ready'; readonly skia: typeof Skia };

let loadPromise: Promise<WebSkia> | undefined;
let loadResult: WebSkia = { status: 'loading' };

/** Skia binds CanvasKit when it is imported, so the import has to follow the wasm. */
async function loadSkia(): Promise<WebSkia> {
  try {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
    loadResult = { status: 'ready', skia: (await import('@shopify/react-native-skia')).Skia };
  } catch (error) {
    console.error('Failed to load CanvasKit', error);
    loadResult = { status: 'failed' };
  }
  return loadResult;
}

function loadSkiaOnce(): Promise<WebSkia> {
  loadPromise ??= loadSkia();
  return loadPromise;
}

/** Web only. Starts the load on first use; once it has finished, returns Skia on the first render. */
export function useWebSkia(): WebSkia {
  const [webSkia, setWebSkia] = useState(loadResult);
  useEffect(() => {
    if (webSkia.status === 'loading') void loadSkiaOnce().then(setWebSkia);
  }, [webSkia]);
  return webSkia;
}
