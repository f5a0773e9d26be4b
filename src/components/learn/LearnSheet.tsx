import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SheetFrame, useSheetPadding } from '@/components/controls/ModalSheet';
import { TimeLeft } from '@/components/question/Countdown';
import { FamilyChips, listGroups } from '@/components/question/FamilyChips';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import { filterByGroup, getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmGroup } from '@/ecg/rhythmIds';
import type { Session } from '@/quiz/session';

import { RhythmCard } from './RhythmCard';

// Each card generates and draws a strip, so only those near the view are rendered.
const INITIAL_CARD_COUNT = 4;
const RENDERED_SCREEN_COUNT = 2;

interface LearnSheetProps extends PropsWithChildren {
  readonly session: Session;
  /** The learner's own filter, or null for every group. It must never come from the strip. */
  readonly group: RhythmGroup | null;
  readonly onClose: () => void;
}

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

export function LearnSheet({ session, group, onClose, children }: LearnSheetProps): ReactElement {
  const [shownGroup, setShownGroup] = useState(group);
  const { answerPool } = session.config;
  const padding = useSheetPadding();
  const header = (
    <>
      {children}
      <FamilyChips
        groups={[null, ...listGroups(answerPool)]}
        selectedGroup={shownGroup}
        onSelect={setShownGroup}
      />
    </>
  );
  return (
    <SheetFrame
      title={SESSION_TEXT.learn}
      status={<TimeLeft session={session} />}
      onClose={onClose}
    >
      {/* Unlike FlashList, it needs no fixed height, so a short sheet stays short. */}
      <FlatList
        data={shownGroup ? filterByGroup(answerPool, shownGroup) : answerPool}
        keyExtractor={(rhythmId) => rhythmId}
        renderItem={({ item }) => (
          <RhythmCard rhythm={getRhythm(item)} isBrief={shownGroup === null} />
        )}
        initialNumToRender={INITIAL_CARD_COUNT}
        maxToRenderPerBatch={INITIAL_CARD_COUNT}
        windowSize={RENDERED_SCREEN_COUNT}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ItemSeparatorComponent={CardSeparator}
        contentContainerStyle={padding}
        tabIndex={0}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingBottom: SPACE.md },
  separator: { height: SPACE.md },
});
