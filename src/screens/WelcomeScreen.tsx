import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroPanel } from '@/components/controls/HeroPanel';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { useIsTallWindow } from '@/components/shell/contentLayout';
import { DisclaimerPoints } from '@/components/shell/DisclaimerPoints';
import { navigateToPractice } from '@/components/shell/navigateToPractice';
import { PageFooter } from '@/components/shell/PageFooter';
import { PageScrollView } from '@/components/shell/PageScrollView';
import { PageSurface } from '@/components/shell/PageSurface';
import { HeroTrace } from '@/components/strip/HeroTrace';
import { DISCLAIMER_TEXT } from '@/constants/disclaimerText';
import { SHELL_TEXT } from '@/constants/shellText';
import { SPACE } from '@/design/metrics';
import { useAppStore } from '@/state/appStoreContext';

export function WelcomeScreen(): ReactElement {
  const acceptDisclaimer = useAppStore((state) => state.acceptDisclaimer);
  const pathname = usePathname();
  const isTall = useIsTallWindow();

  function acceptAndOpenPractice(): void {
    if (pathname !== '/') navigateToPractice();
    acceptDisclaimer();
  }

  return (
    <PageSurface>
      <PageScrollView hasFooter resetKey={pathname}>
        <HeroPanel style={styles.hero}>
          <Typography variant="display" color="onFill" headingLevel={1}>
            {SHELL_TEXT.appName}
          </Typography>
          <Typography color="onFillMuted">{SHELL_TEXT.subtitle}</Typography>
          {isTall && (
            <View style={styles.trace}>
              <HeroTrace />
            </View>
          )}
        </HeroPanel>
        <Typography variant="title" headingLevel={2} style={styles.title}>
          {DISCLAIMER_TEXT.title}
        </Typography>
        <DisclaimerPoints />
      </PageScrollView>
      <PageFooter>
        <PillButton label={DISCLAIMER_TEXT.accept} onPress={acceptAndOpenPractice} />
      </PageFooter>
    </PageSurface>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: SPACE.xl },
  trace: { marginHorizontal: -SPACE.xl, marginTop: SPACE.md },
  title: { marginTop: SPACE.md },
});
