import { useEffect } from 'react';

import type { LessonId } from '@/progress/lessons';
import { useAppStore } from '@/state/appStoreContext';

export function useMarkLessonRead(lessonId: LessonId): void {
  const markLessonRead = useAppStore((state) => state.markLessonRead);
  useEffect(() => {
    markLessonRead(lessonId);
  }, [markLessonRead, lessonId]);
}
