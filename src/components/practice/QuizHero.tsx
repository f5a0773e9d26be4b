import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { HeroPanel } from '@/components/controls/HeroPanel';
import { PillButton } from '@/components/controls/PillButton';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { HeroTrace } from '@/components/strip/HeroTrace';
import { MODE_NAMES } from '@/constants/modeText';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { SPACE } from '@/design/metrics';

import { useModeEntry } from './useModeEntry';

export function QuizHero(): ReactElement {
  const { isResumable, enterMode } = useModeEntry('rhythm');
  return (
    <HeroPanel style={styles.hero}>
      <Typography variant="title" color="onFill" headingLevel={2}>
        {MODE_NAMES.rhythm}
      </Typography>
      <Typography color="onFillMuted">
        {isResumable ? PRACTICE_TEXT.heroResumeDetail : PRACTICE_TEXT.heroDetail}
      </Typography>
      <View style={styles.trace}>
        <HeroTrace />
      </View>
      <PillButton
        tone="onHero"
        label={isResumable ? PRACTICE_TEXT.resumeQuiz : PRACTICE_TEXT.startQuiz}
        onPress={enterMode}
      />
      <Touchable onPress={() => router.navigate('/choose')} style={styles.link}>
        <Typography variant="label" color="onFill" style={styles.linkText}>
          {PRACTICE_TEXT.chooseRhythms}
        </Typography>
        <Glyph name="chevron-forward" size="sm" color="onFill" />
      </Touchable>
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: SPACE.xxs },
  trace: { marginHorizontal: -SPACE.xl, marginVertical: SPACE.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  linkText: { flexShrink: 1 },
});
