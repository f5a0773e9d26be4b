import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { Glyph } from '@/components/controls/Glyph';
import { OptionButton } from '@/components/controls/OptionButton';
import { Typography } from '@/components/controls/Typography';
import { EXAM_TEXT } from '@/constants/examText';
import { SPACE } from '@/design/metrics';
import type { Draft } from '@/quiz/session';

const COLUMN_COUNT = 5;

interface QuestionGridProps {
  readonly drafts: readonly Draft[];
  readonly onOpenQuestion: (questionIndex: number) => void;
}

export function QuestionGrid({ drafts, onOpenQuestion }: QuestionGridProps): ReactElement {
  const answeredCount = drafts.filter(({ answer }) => answer !== null).length;
  const flagCount = drafts.filter(({ isFlagged }) => isFlagged).length;
  return (
    <>
      <Typography color="muted">
        {EXAM_TEXT.formatGridSummary(answeredCount, drafts.length, flagCount)}
      </Typography>
      <ColumnGrid columnCount={COLUMN_COUNT} gap={SPACE.sm}>
        {drafts.map((draft, index) => (
          <View key={index}>
            <OptionButton
              label={String(index + 1)}
              aria-label={EXAM_TEXT.formatGridCell(index + 1, draft)}
              isSelected={draft.answer !== null}
              onPress={() => onOpenQuestion(index)}
            />
            {draft.isFlagged && (
              <View style={styles.flag}>
                <Glyph name="flag" size="xs" color={draft.answer === null ? 'text' : 'page'} />
              </View>
            )}
          </View>
        ))}
      </ColumnGrid>
    </>
  );
}

const styles = StyleSheet.create({
  flag: { position: 'absolute', top: SPACE.xs, right: SPACE.sm, pointerEvents: 'none' },
});
