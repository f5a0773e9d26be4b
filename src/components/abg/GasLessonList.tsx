import { router } from 'expo-router';
import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';

import { ADVANCED_LESSON_IDS, createAdvancedLesson } from '@/abg/advanced/advancedLessons';
import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { LEARN_TEXT } from '@/constants/learnText';
import { GAS_KIND_ICONS } from '@/constants/modeText';
import { useGasUnit } from '@/state/useGasUnit';

interface GasLessonListProps {
  readonly firstRowRef?: Ref<View>;
}

export function GasLessonList({ firstRowRef }: GasLessonListProps): ReactElement {
  const unit = useGasUnit();
  const lessons = ADVANCED_LESSON_IDS.map((id) => createAdvancedLesson(id, unit));
  return (
    <RowPanel>
      <NavigationRow
        ref={firstRowRef}
        title={LEARN_TEXT.abg.title}
        detail={LEARN_TEXT.abg.detail}
        leading={<Glyph name={GAS_KIND_ICONS.abg} />}
        onPress={() => router.navigate('/abg-method')}
      />
      {lessons.map(({ id, title, summary }) => (
        <NavigationRow
          key={id}
          title={title}
          detail={summary}
          leading={<Glyph name={GAS_KIND_ICONS.advancedAbg} />}
          onPress={() => router.navigate(`/abg-lesson/${id}`)}
        />
      ))}
    </RowPanel>
  );
}
