import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/calendar/localDate';
import { getMonthStart, listMonthCells } from '@/calendar/months';
import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { formatDay, formatMonth, WEEKDAY_NAMES } from '@/constants/dateText';
import { EXAM_PLAN_TEXT } from '@/constants/examPlanText';
import { useColors } from '@/design/colorScheme';
import { CORNER, OPACITY, SIZE } from '@/design/metrics';

interface MonthCalendarProps {
  readonly selectedDate: LocalDate | undefined;
  readonly minDate: LocalDate;
  readonly onSelect: (date: LocalDate) => void;
}

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  const [monthStart, setMonthStart] = useState(getMonthStart(props.selectedDate ?? props.minDate));
  return (
    <View>
      <View style={styles.header}>
        <GlyphButton
          isRepeatable
          icon="chevron-back"
          label={EXAM_PLAN_TEXT.previousMonth}
          disabled={monthStart <= props.minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Typography variant="bodyStrong" headingLevel={3} style={[styles.month, styles.centered]}>
          {formatMonth(monthStart)}
        </Typography>
        <GlyphButton
          isRepeatable
          icon="chevron-forward"
          label={EXAM_PLAN_TEXT.nextMonth}
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </View>
      <ColumnGrid aria-hidden columnCount={WEEKDAY_NAMES.length} gap={0}>
        {WEEKDAY_NAMES.map((name) => (
          <Typography key={name} variant="tab" color="muted" style={styles.centered}>
            {name}
          </Typography>
        ))}
      </ColumnGrid>
      <ColumnGrid columnCount={WEEKDAY_NAMES.length} gap={0}>
        {listMonthCells(monthStart).map((date) => (
          <DayCell
            key={date}
            {...props}
            date={date}
            isInMonth={getMonthStart(date) === monthStart}
          />
        ))}
      </ColumnGrid>
    </View>
  );
}

interface DayCellProps extends MonthCalendarProps {
  readonly date: LocalDate;
  readonly isInMonth: boolean;
}

function DayCell({ date, isInMonth, selectedDate, minDate, onSelect }: DayCellProps): ReactElement {
  const colors = useColors();
  if (!isInMonth) return <View style={styles.blank} />;
  const isSelected = date === selectedDate;
  const isPast = date < minDate;
  return (
    <Touchable
      aria-label={formatDay(date)}
      disabled={isPast}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.text }, isPast && styles.past]}
    >
      <Typography variant="figure" color={isSelected ? 'page' : 'text'}>
        {String(new Date(date).getUTCDate())}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  centered: { textAlign: 'center' },
  blank: { height: SIZE.touchTarget },
  day: { alignItems: 'center', borderRadius: CORNER.pill },
  past: { opacity: OPACITY.disabled },
});
