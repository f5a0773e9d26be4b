import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowPanel } from '@/components/controls/RowPanel';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { SETTINGS_TAB_TEXT } from '@/constants/settingsText';
import { SPACE } from '@/design/metrics';
import { INTERVAL_UNITS } from '@/ecg/formatInterval';
import { STRIP_DURATIONS_S } from '@/ecg/strip';
import { THEME_SETTINGS } from '@/progress/profile';
import { useAppStore } from '@/state/appStoreContext';

import { ChoiceRow } from './ChoiceRow';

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
    <RowPanel>
      <ChoiceRow
        {...SETTINGS_TAB_TEXT.stripLength}
        options={STRIP_LENGTH_OPTIONS}
        selectedValue={profile.stripDurationS}
        onSelect={(stripDurationS) => updateSettings({ stripDurationS })}
      />
      <ChoiceRow
        {...SETTINGS_TAB_TEXT.intervalUnit}
        options={INTERVAL_UNIT_OPTIONS}
        selectedValue={profile.intervalUnit}
        onSelect={(intervalUnit) => updateSettings({ intervalUnit })}
      />
      <ChoiceRow
        {...SETTINGS_TAB_TEXT.theme}
        options={THEME_OPTIONS}
        selectedValue={profile.theme}
        onSelect={(theme) => updateSettings({ theme })}
      />
      <View style={styles.switchRow}>
        <SwitchRow
          {...SETTINGS_TAB_TEXT.vibration}
          isOn={profile.isVibrationOn}
          onChange={(isVibrationOn) => updateSettings({ isVibrationOn })}
        />
      </View>
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingVertical: SPACE.sm },
});
