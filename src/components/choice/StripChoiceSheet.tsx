import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { LEVEL_NAMES, STRIP_CHOICE_TEXT } from '@/constants/stripChoiceText';
import { STRIP_LEVELS } from '@/ecg/strip';
import { getRhythmSet, PRESET_RHYTHM_IDS, RHYTHM_SETS } from '@/progress/stripChoice';
import { MIN_POOL_SIZE } from '@/quiz/pickQuestions';
import { useAppStore } from '@/state/appStoreContext';

import { RhythmChecklist } from './RhythmChecklist';

interface ChoiceSectionProps<Value extends string> {
  readonly title: string;
  readonly values: readonly Value[];
  readonly names: Readonly<Record<Value, string>>;
  readonly details: Readonly<Record<Value, string>>;
  readonly selectedValue: Value;
  readonly onSelect: (value: NoInfer<Value>) => void;
}

function ChoiceSection<Value extends string>({
  title,
  values,
  names,
  details,
  selectedValue,
  onSelect,
}: ChoiceSectionProps<Value>): ReactElement {
  return (
    <View>
      <Typography variant="overline" color="muted" headingLevel={3}>
        {title}
      </Typography>
      <ChipGroup
        label={title}
        options={values.map((value) => ({ value, label: names[value] }))}
        selectedValue={selectedValue}
        onSelect={onSelect}
      />
      <Typography variant="caption" color="muted">
        {details[selectedValue]}
      </Typography>
    </View>
  );
}

interface StripChoiceSheetProps {
  readonly onClose: () => void;
}

/** However it is closed, it keeps the choices made, except a pick too small to quiz on. */
export function StripChoiceSheet({ onClose }: StripChoiceSheetProps): ReactElement {
  const { offeredRhythmIds, stripLevel } = useAppStore((state) => state.profile);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const [rhythmSet, setRhythmSet] = useState(getRhythmSet(offeredRhythmIds));
  const [customIds, setCustomIds] = useState(rhythmSet === 'custom' ? offeredRhythmIds : []);
  const chosenIds = rhythmSet === 'custom' ? customIds : PRESET_RHYTHM_IDS[rhythmSet];
  const isValid = chosenIds.length >= MIN_POOL_SIZE;
  const text = STRIP_CHOICE_TEXT;

  function saveAndClose(): void {
    if (isValid) updateSettings({ offeredRhythmIds: chosenIds });
    onClose();
  }

  return (
    <ModalSheet
      title={text.title}
      onClose={saveAndClose}
      footer={
        <PillButton
          label={isValid ? text.done : text.tooFew}
          disabled={!isValid}
          onPress={saveAndClose}
        />
      }
    >
      <ChoiceSection
        title={text.level}
        values={STRIP_LEVELS}
        names={LEVEL_NAMES}
        details={text.levelDetails}
        selectedValue={stripLevel}
        onSelect={(level) => updateSettings({ stripLevel: level })}
      />
      <ChoiceSection
        title={text.rhythms}
        values={RHYTHM_SETS}
        names={text.setNames}
        details={text.setDetails}
        selectedValue={rhythmSet}
        onSelect={setRhythmSet}
      />
      {rhythmSet === 'custom' && (
        <RhythmChecklist selectedIds={customIds} onChange={setCustomIds} />
      )}
      <Typography variant="caption" color="muted">
        {text.scope}
      </Typography>
    </ModalSheet>
  );
}
