import { useState, type ReactElement } from 'react';

import type { AdvancedCase } from '@/abg/advanced/advancedCase';
import type { AdvancedLesson } from '@/abg/advanced/advancedLessons';
import { createAdvancedStep } from '@/abg/advanced/advancedSteps';
import { generateAdvancedCase } from '@/abg/advanced/generateAdvancedCase';
import { FocusTarget } from '@/components/controls/FocusTarget';
import { BulletList } from '@/components/learn/BulletList';
import { AnsweredStepRow } from '@/components/steps/AnsweredStepRow';
import { CurrentStep } from '@/components/steps/CurrentStep';
import { ABG_TEXT } from '@/constants/abgText';
import { createRandom } from '@/random/mulberry32';
import { sampleItem, sampleSeed } from '@/random/sampling';
import { useGasUnit } from '@/state/useGasUnit';

import { AcidBaseMap } from './AcidBaseMap';
import { CaseLayout } from './CaseLayout';
import { ExampleSection } from './ExampleSection';

interface LessonExampleProps {
  readonly lesson: AdvancedLesson;
}

/** One step of a new case. The answer is not saved. */
export function LessonExample({ lesson }: LessonExampleProps): ReactElement {
  return (
    <ExampleSection
      title={ABG_TEXT.lesson.example}
      renderExample={(seed) => (
        <ExampleStep key={seed} lesson={lesson} gas={generateExample(lesson, seed)} />
      )}
    />
  );
}

function generateExample({ pictureIds }: AdvancedLesson, seed: number): AdvancedCase {
  const random = createRandom(seed);
  return generateAdvancedCase(sampleItem(random, pictureIds), sampleSeed(random));
}

function ExampleStep({
  lesson,
  gas,
}: LessonExampleProps & { readonly gas: AdvancedCase }): ReactElement {
  const unit = useGasUnit();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const step = createAdvancedStep(gas, lesson.id, unit);
  const givenFacts = lesson.givenStepIds.map((id) => createAdvancedStep(gas, id, unit).reason);
  return (
    <CaseLayout question={{ kind: 'advancedAbg', advancedCase: gas }}>
      {givenFacts.length > 0 && <BulletList items={givenFacts} />}
      {chosenId === null ? (
        <CurrentStep step={step} overline={lesson.overline} onChoose={(_, id) => setChosenId(id)} />
      ) : (
        <FocusTarget focusKey={chosenId}>
          <AnsweredStepRow
            hasReason
            step={step}
            chosenId={chosenId}
            isCorrect={chosenId === step.correctId}
          />
        </FocusTarget>
      )}
      {chosenId !== null && lesson.hasMap && <AcidBaseMap gas={gas} />}
    </CaseLayout>
  );
}
