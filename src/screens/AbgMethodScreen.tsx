import type { ReactElement } from 'react';

import { PRIMARY_DISORDERS } from '@/abg/abgCase';
import { createMethodSections, LESSON_CAVEATS } from '@/abg/abgLesson';
import { DisorderPanel } from '@/components/abg/DisorderPanel';
import { LessonPanel } from '@/components/abg/LessonPanel';
import { WorkedExample } from '@/components/abg/WorkedExample';
import { Panel } from '@/components/controls/Panel';
import { PillButton } from '@/components/controls/PillButton';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { BulletList } from '@/components/learn/BulletList';
import { StackPage } from '@/components/shell/StackPage';
import { useStartSession } from '@/components/shell/useStartSession';
import { ABG_TEXT } from '@/constants/abgText';
import { useGasUnit } from '@/state/useGasUnit';

export function AbgMethodScreen(): ReactElement {
  const startSession = useStartSession();
  const unit = useGasUnit();
  const text = ABG_TEXT.method;
  return (
    <StackPage overline={text.overline} title={text.title}>
      {createMethodSections(unit).map((section) => (
        <LessonPanel key={section.title} section={section} headingLevel={2} />
      ))}
      <WorkedExample />
      <SectionTitle>{text.disorders}</SectionTitle>
      {PRIMARY_DISORDERS.map((disorder) => (
        <DisorderPanel key={disorder} disorder={disorder} />
      ))}
      <SectionTitle>{text.caveats}</SectionTitle>
      <Panel>
        <BulletList items={LESSON_CAVEATS} />
      </Panel>
      <PillButton label={text.startQuiz} onPress={() => startSession({ mode: 'abg' })} />
    </StackPage>
  );
}
