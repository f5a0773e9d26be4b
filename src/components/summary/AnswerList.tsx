import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatOutcome } from '@/abg/gasWording';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { RATE_TEXT } from '@/constants/rateText';
import { formatStripVerdict, SESSION_TEXT } from '@/constants/sessionText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { Attempt } from '@/quiz/question';
import type { Session } from '@/quiz/session';

function getSubject(attempt: Attempt): string {
  return attempt.kind === 'abg' ? formatOutcome(attempt.abgCase) : getRhythm(attempt.rhythmId).name;
}

function getVerdictText(attempt: Attempt): string {
  switch (attempt.kind) {
    case 'strip':
      return formatStripVerdict(attempt.rhythmId, attempt.chosen);
    case 'rate':
      return RATE_TEXT.formatVerdict(attempt.isCorrect, attempt.enteredBpm);
    case 'abg':
      return attempt.isCorrect ? SESSION_TEXT.correct : SESSION_TEXT.incorrect;
  }
}

interface AnswerListProps {
  readonly session: Session;
}

export function AnswerList({ session }: AnswerListProps): ReactElement {
  return (
    <>
      <SectionTitle>{SUMMARY_TEXT.answers}</SectionTitle>
      <RowPanel>
        {session.attempts.map((attempt, index) => (
          <NavigationRow
            key={index}
            leading={<VerdictGlyph isCorrect={attempt.isCorrect} />}
            title={`${index + 1}. ${getSubject(attempt)}`}
            detail={getVerdictText(attempt)}
            onPress={() => router.navigate(`/session/${session.id}/${index + 1}`)}
          />
        ))}
      </RowPanel>
    </>
  );
}
