import type { ReactElement } from 'react';

import { GAS_UNITS } from '@/abg/gasUnits';
import { SETTINGS_TAB_TEXT } from '@/constants/settingsText';
import { useAppStore } from '@/state/appStoreContext';
import { useGasUnit } from '@/state/useGasUnit';

import { ChoiceRow } from './ChoiceRow';

const GAS_UNIT_OPTIONS = GAS_UNITS.map((value) => ({ value, label: value }));

export function GasUnitRow(): ReactElement {
  const updateSettings = useAppStore((state) => state.updateSettings);
  return (
    <ChoiceRow
      {...SETTINGS_TAB_TEXT.gasUnit}
      options={GAS_UNIT_OPTIONS}
      selectedValue={useGasUnit()}
      onSelect={(gasUnit) => updateSettings({ gasUnit })}
    />
  );
}
