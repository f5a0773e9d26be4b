import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/controls/Panel';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { useOpenMode } from '@/components/shell/useStartSession';
import { MODE_NAMES } from '@/constants/modeText';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { SPACE } from '@/design/metrics';
import type { ModeId } from '@/quiz/modes';

interface SkillSectionProps {
  readonly title: string;
  /** The mode that practises the skill. */
  readonly mode: ModeId;
  readonly children: ReactNode;
}

export function SkillSection({ title, mode, children }: SkillSectionProps): ReactElement {
  const openMode = useOpenMode();
  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <Typography variant="heading" headingLevel={2} style={styles.title}>
          {title}
        </Typography>
        <PillButton
          isCompact
          tone="outline"
          label={PROGRESS_TEXT.practice}
          aria-label={`${PROGRESS_TEXT.practice}: ${MODE_NAMES[mode]}`}
          onPress={() => openMode(mode)}
        />
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md, paddingTop: SPACE.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
