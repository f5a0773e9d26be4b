import { useState, type ReactElement } from 'react';

import type { LocalDate } from '@/calendar/localDate';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { PillButton } from '@/components/controls/PillButton';
import { SuggestionRow } from '@/components/controls/SuggestionRow';
import { formatDay } from '@/constants/dateText';
import { EXAM_PLAN_TEXT } from '@/constants/examPlanText';

import { MonthCalendar } from './MonthCalendar';

interface ExamDateRowProps {
  readonly date: LocalDate | undefined;
  readonly today: LocalDate;
  readonly onChange: (date: LocalDate | undefined) => void;
}

export function ExamDateRow({ date, today, onChange }: ExamDateRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function changeDate(newDate: LocalDate | undefined): void {
    onChange(newDate);
    setIsOpen(false);
  }

  return (
    <>
      <SuggestionRow
        icon="calendar-outline"
        title={EXAM_PLAN_TEXT.date}
        detail={date ? formatDay(date) : EXAM_PLAN_TEXT.datePrompt}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet
          title={EXAM_PLAN_TEXT.date}
          footer={
            date !== undefined && (
              <PillButton
                tone="outline"
                label={EXAM_PLAN_TEXT.removeDate}
                onPress={() => changeDate(undefined)}
              />
            )
          }
          onClose={() => setIsOpen(false)}
        >
          <MonthCalendar selectedDate={date} minDate={today} onSelect={changeDate} />
        </ModalSheet>
      )}
    </>
  );
}
