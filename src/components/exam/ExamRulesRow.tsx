import { useState, type ReactElement } from 'react';

import { ModalSheet } from '@/components/controls/ModalSheet';
import { PillButton } from '@/components/controls/PillButton';
import { RowPanel } from '@/components/controls/RowPanel';
import { SuggestionRow } from '@/components/controls/SuggestionRow';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { Typography } from '@/components/controls/Typography';
import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { EXAM_START_TEXT } from '@/constants/examStartText';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { EXAMS, PASS_PERCENTS } from '@/quiz/exams';
import { useAppStore } from '@/state/appStoreContext';

const PASS_OPTIONS = PASS_PERCENTS.map((value) => ({ value, label: `${value}%` }));

export function ExamRulesRow(): ReactElement {
  const profile = useAppStore((state) => state.profile);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const text = EXAM_START_TEXT;
  const lethalNames = EXAMS[profile.examId].questionPool
    .map(getRhythm)
    .flatMap(({ isLethal, nameInSentence }) => (isLethal ? nameInSentence : []));
  return (
    <>
      <SuggestionRow
        icon="options-outline"
        title={text.rules}
        detail={text.formatRules(profile)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={text.rules}
          footer={<PillButton label={text.done} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <RowPanel>
            <ChoiceRow
              label={text.passMark}
              options={PASS_OPTIONS}
              selectedValue={profile.passPercent}
              onSelect={(passPercent) => updateSettings({ passPercent })}
            />
            <SwitchRow
              {...text.lethalRule}
              isOn={profile.hasLethalRule}
              onChange={(hasLethalRule) => updateSettings({ hasLethalRule })}
            />
            <SwitchRow
              {...text.extraTime}
              isOn={profile.hasExtraTime}
              onChange={(hasExtraTime) => updateSettings({ hasExtraTime })}
            />
          </RowPanel>
          <Typography variant="caption" color="muted">
            {text.formatLethalRhythms(lethalNames)}
          </Typography>
        </ModalSheet>
      )}
    </>
  );
}
