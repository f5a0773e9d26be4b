import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StripChoiceSheet } from '@/components/choice/StripChoiceSheet';
import { Glyph } from '@/components/controls/Glyph';
import { HeroPanel } from '@/components/controls/HeroPanel';
import { PillButton } from '@/components/controls/PillButton';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { useIsTallWindow } from '@/components/shell/contentLayout';
import { HeroTrace } from '@/components/strip/HeroTrace';
import { MODE_NAMES } from '@/constants/modeText';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { STRIP_CHOICE_TEXT } from '@/constants/stripChoiceText';
import { SPACE } from '@/design/metrics';
import { useAppStore } from '@/state/appStoreContext';

import { useModeEntry } from './useModeEntry';

function StripChoiceLink(): ReactElement {
  const summary = useAppStore(({ profile }) => STRIP_CHOICE_TEXT.formatSummary(profile));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${STRIP_CHOICE_TEXT.title}: ${summary}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.link}
      >
        <Typography variant="label" color="onFill" style={styles.linkText}>
          {summary}
        </Typography>
        <Glyph name="chevron-down" size="sm" color="onFill" />
      </Touchable>
      {isSheetOpen && <StripChoiceSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** In a short window it omits its trace, so that every mode stays in view. */
export function QuizHero(): ReactElement {
  const { isResumable, enterMode } = useModeEntry('rhythm');
  const isTall = useIsTallWindow();
  return (
    <HeroPanel style={[styles.hero, !isTall && styles.shortHero]}>
      <View style={!isTall && styles.titleRow}>
        <Typography variant={isTall ? 'title' : 'heading'} color="onFill" headingLevel={2}>
          {MODE_NAMES.rhythm}
        </Typography>
        {isTall && (
          <>
            <Typography color="onFillMuted">
              {isResumable ? PRACTICE_TEXT.heroResumeDetail : PRACTICE_TEXT.heroDetail}
            </Typography>
            <View style={styles.trace}>
              <HeroTrace />
            </View>
          </>
        )}
        <PillButton
          tone="onHero"
          label={isResumable ? PRACTICE_TEXT.resumeQuiz : PRACTICE_TEXT.startQuiz}
          onPress={enterMode}
          style={styles.action}
        />
      </View>
      <StripChoiceLink />
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACE.lg, paddingBottom: 0 },
  shortHero: { paddingTop: SPACE.md, paddingRight: SPACE.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md },
  action: { flexGrow: 1 },
  trace: { marginHorizontal: -SPACE.xl, marginVertical: SPACE.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.sm },
  linkText: { flexShrink: 1 },
});
