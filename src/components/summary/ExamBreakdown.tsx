import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { Panel } from '@/components/controls/Panel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Typography } from '@/components/controls/Typography';
import { AccuracyBar } from '@/components/progress/AccuracyBar';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { useColors } from '@/design/colorScheme';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { GROUP_NAMES } from '@/ecg/rhythmGroups';
import { listGroupScores, listLethalMisses } from '@/quiz/examResults';
import type { Session } from '@/quiz/session';

interface ExamBreakdownProps {
  readonly session: Session;
}

function LethalMisses({ session: { attempts } }: ExamBreakdownProps): ReactElement | null {
  const colors = useColors();
  const rhythmIds = listLethalMisses(attempts);
  if (rhythmIds.length === 0) return null;
  return (
    <Panel style={{ borderColor: colors.incorrect }}>
      <Typography variant="heading" headingLevel={2} color="incorrect">
        {SUMMARY_TEXT.lethalTitle}
      </Typography>
      <Typography color="muted">{SUMMARY_TEXT.lethalMessage}</Typography>
      <View>
        {rhythmIds.map((rhythmId) => (
          <NavigationRow
            key={rhythmId}
            leading={<Glyph name="warning" color="incorrect" />}
            title={getRhythm(rhythmId).name}
            onPress={() => router.navigate(`/rhythm/${rhythmId}`)}
          />
        ))}
      </View>
    </Panel>
  );
}

export function ExamBreakdown({ session }: ExamBreakdownProps): ReactElement {
  return (
    <>
      <LethalMisses session={session} />
      <SectionTitle>{SUMMARY_TEXT.byGroup}</SectionTitle>
      <Panel>
        {listGroupScores(session.attempts).map((score) => (
          <AccuracyBar key={score.group} name={GROUP_NAMES[score.group]} {...score} />
        ))}
      </Panel>
    </>
  );
}
