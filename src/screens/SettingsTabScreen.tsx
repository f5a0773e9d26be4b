import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { PreferencesPanel } from '@/components/settings/PreferencesPanel';
import { SavedProgressGroup } from '@/components/settings/SavedProgressGroup';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { TabPage } from '@/components/shell/TabPage';
import { SETTINGS_TAB_TEXT } from '@/constants/settingsText';

export function SettingsTabScreen(): ReactElement {
  return (
    <TabPage overline={SETTINGS_TAB_TEXT.overline} title={SETTINGS_TAB_TEXT.title}>
      <PreferencesPanel />
      <SavedProgressGroup />
      <SettingsGroup title={SETTINGS_TAB_TEXT.groups.about}>
        <NavigationRow
          leading={<Glyph name="school-outline" color="accent" />}
          title={SETTINGS_TAB_TEXT.notice}
          onPress={() => router.navigate('/notice')}
        />
        <NavigationRow
          leading={<Glyph name="information-circle-outline" color="accent" />}
          title={SETTINGS_TAB_TEXT.about}
          onPress={() => router.navigate('/about')}
        />
      </SettingsGroup>
    </TabPage>
  );
}
