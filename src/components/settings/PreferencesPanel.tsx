import type { ReactElement } from 'react';

import { DAY_START_HOURS } from '@/calendar/localDate';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { DAY_START_NAMES } from '@/constants/dateText';
import { SETTINGS_TAB_TEXT } from '@/constants/settingsText';
import { INTERVAL_UNITS } from '@/ecg/formatInterval';
import { STRIP_DURATIONS_S } from '@/ecg/strip';
import { THEME_SETTINGS } from '@/progress/profile';
import { useAppStore } from '@/state/appStoreContext';

import { ChoiceRow } from './ChoiceRow';
import { GasUnitRow } from './GasUnitRow';
import { SettingsGroup } from './SettingsGroup';

const DAY_START_OPTIONS = DAY_START_HOURS.map((value) => ({
  value,
  label: DAY_START_NAMES[value],
}));
const STRIP_LENGTH_OPTIONS = STRIP_DURATIONS_S.map((value) => ({
  value,
  label: SETTINGS_TAB_TEXT.formatStripLength(value),
}));
const INTERVAL_UNIT_OPTIONS = INTERVAL_UNITS.map((value) => ({
  value,
  label: SETTINGS_TAB_TEXT.intervalUnitNames[value],
}));
const THEME_OPTIONS = THEME_SETTINGS.map((value) => ({
  value,
  label: SETTINGS_TAB_TEXT.themeNames[value],
}));

export function PreferencesPanel(): ReactElement {
  const profile = useAppStore((state) => state.profile);
  const updateSettings = useAppStore((state) => state.updateSettings);
  return (
    <>
      <SettingsGroup title={SETTINGS_TAB_TEXT.groups.practice}>
        <ChoiceRow
          {...SETTINGS_TAB_TEXT.stripLength}
          options={STRIP_LENGTH_OPTIONS}
          selectedValue={profile.stripDurationS}
          onSelect={(stripDurationS) => updateSettings({ stripDurationS })}
        />
        <ChoiceRow
          {...SETTINGS_TAB_TEXT.dayStart}
          options={DAY_START_OPTIONS}
          selectedValue={profile.dayStartHour}
          onSelect={(dayStartHour) => updateSettings({ dayStartHour })}
        />
      </SettingsGroup>
      <SettingsGroup title={SETTINGS_TAB_TEXT.groups.units}>
        <ChoiceRow
          {...SETTINGS_TAB_TEXT.intervalUnit}
          options={INTERVAL_UNIT_OPTIONS}
          selectedValue={profile.intervalUnit}
          onSelect={(intervalUnit) => updateSettings({ intervalUnit })}
        />
        <GasUnitRow />
      </SettingsGroup>
      <SettingsGroup title={SETTINGS_TAB_TEXT.groups.device}>
        <ChoiceRow
          {...SETTINGS_TAB_TEXT.theme}
          options={THEME_OPTIONS}
          selectedValue={profile.theme}
          onSelect={(theme) => updateSettings({ theme })}
        />
        <SwitchRow
          {...SETTINGS_TAB_TEXT.vibration}
          isOn={profile.isVibrationOn}
          onChange={(isVibrationOn) => updateSettings({ isVibrationOn })}
        />
        <SwitchRow
          {...SETTINGS_TAB_TEXT.stripDescription}
          isOn={profile.isStripDescriptionOn}
          onChange={(isStripDescriptionOn) => updateSettings({ isStripDescriptionOn })}
        />
      </SettingsGroup>
    </>
  );
}
