import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GasLessonList } from '@/components/abg/GasLessonList';
import { ActionTile } from '@/components/controls/ActionTile';
import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { HeroPanel } from '@/components/controls/HeroPanel';
import { PillButton } from '@/components/controls/PillButton';
import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Typography } from '@/components/controls/Typography';
import { GasUnitRow } from '@/components/settings/GasUnitRow';
import { useColumnCount } from '@/components/shell/contentLayout';
import { StackPage } from '@/components/shell/StackPage';
import { useStartSession } from '@/components/shell/useStartSession';
import { GAS_KIND_ICONS, GAS_KIND_NAMES, MODE_NAMES } from '@/constants/modeText';
import { START_TEXT } from '@/constants/startText';
import { SIZE, SPACE } from '@/design/metrics';
import { GAS_SESSION_OPTIONS } from '@/quiz/sessionConfig';

const OTHER_KINDS = ['quickAbg', 'advancedAbg'] as const;

export function AbgStartScreen(): ReactElement {
  const startSession = useStartSession('replace');
  const columnCount = useColumnCount(SIZE.tileMinWidth, OTHER_KINDS.length);
  const { overline, heroTitle, action, details, lessonsTitle } = START_TEXT.abg;
  return (
    <StackPage overline={overline} title={MODE_NAMES.abg}>
      <HeroPanel>
        <Typography variant="title" color="onFill" headingLevel={2}>
          {heroTitle}
        </Typography>
        <Typography color="onFillMuted">{details.abg}</Typography>
        <PillButton
          tone="onHero"
          label={action}
          onPress={() => startSession(GAS_SESSION_OPTIONS.abg)}
          style={styles.action}
        />
      </HeroPanel>
      <ColumnGrid columnCount={columnCount} gap={SPACE.md}>
        {OTHER_KINDS.map((kind) => (
          <ActionTile
            key={kind}
            icon={GAS_KIND_ICONS[kind]}
            title={GAS_KIND_NAMES[kind]}
            detail={details[kind]}
            onPress={() => startSession(GAS_SESSION_OPTIONS[kind])}
            style={styles.tile}
          />
        ))}
      </ColumnGrid>
      <RowPanel>
        <GasUnitRow />
      </RowPanel>
      <SectionTitle>{lessonsTitle}</SectionTitle>
      <GasLessonList />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  action: { marginTop: SPACE.lg },
  tile: { flexGrow: 1 },
});
