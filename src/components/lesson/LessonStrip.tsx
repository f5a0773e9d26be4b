import type { ReactElement } from 'react';

import { usePinnedStripHeight } from '@/components/question/usePinnedStripHeight';
import { StripViewer, type StripViewerProps } from '@/components/strip/StripViewer';

interface LessonStripProps extends Pick<
  StripViewerProps,
  'strip' | 'markup' | 'hasCalipers' | 'caliperTask' | 'onTap' | 'description'
> {
  readonly zoom: number;
}

/** A magnified strip takes the short form, whose paper can grow enough to keep its boxes square. */
export function LessonStrip({ zoom, ...viewerProps }: LessonStripProps): ReactElement {
  const maxHeight = usePinnedStripHeight();
  const zoomProps = zoom > 1 && ({ form: 'short', isZoomed: true, zoomLevel: zoom } as const);
  return <StripViewer {...viewerProps} {...zoomProps} maxHeight={maxHeight} />;
}
