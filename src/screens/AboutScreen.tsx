import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { HeroPanel } from '@/components/controls/HeroPanel';
import { PointList } from '@/components/controls/PointList';
import { Typography } from '@/components/controls/Typography';
import { StackPage } from '@/components/shell/StackPage';
import { ABOUT_TEXT } from '@/constants/aboutText';
import { SHELL_TEXT } from '@/constants/shellText';

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version ?? '';
  return (
    <StackPage overline={ABOUT_TEXT.formatVersion(version)} title={SHELL_TEXT.appName}>
      <HeroPanel>
        <Typography variant="button" color="onFill">
          {ABOUT_TEXT.introduction}
        </Typography>
      </HeroPanel>
      <PointList points={ABOUT_TEXT.sections} />
    </StackPage>
  );
}
