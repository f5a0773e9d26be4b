import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { SHELL_TEXT } from '@/constants/shellText';
import { ColorSchemeContext, useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';

import { useBottomMargin } from './contentLayout';
import { useIsTranslucencyAllowed } from './useIsTranslucencyAllowed';

export const TAB_ROUTES = [
  { name: 'index', label: SHELL_TEXT.tabs.practice, icon: 'pulse-outline' },
  { name: 'learn', label: SHELL_TEXT.tabs.learn, icon: 'book-outline' },
  { name: 'progress', label: SHELL_TEXT.tabs.progress, icon: 'stats-chart-outline' },
  { name: 'settings', label: SHELL_TEXT.tabs.settings, icon: 'options-outline' },
] as const;

// React Native maps the tab role to no iOS trait, so VoiceOver would not present it as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function PillTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const colorScheme = useContext(ColorSchemeContext);
  const isTranslucent = useIsTranslucencyAllowed();
  const bottom = useBottomMargin();
  const boxShadow = `0 ${SPACE.sm}px ${SPACE.xxl}px ${colors.shadow}`;
  return (
    <View role="navigation" style={[styles.anchor, { bottom }]}>
      <View style={[styles.pill, { borderColor: colors.border, boxShadow }]}>
        {isTranslucent && <BlurView tint={colorScheme} style={StyleSheet.absoluteFill} />}
        <View
          role="tablist"
          style={[
            styles.tabs,
            { backgroundColor: colors[isTranslucent ? 'translucentCard' : 'card'] },
          ]}
        >
          {TAB_ROUTES.map(({ name, label, icon }) => {
            const isSelected = state.routes[state.index]?.name === name;
            const color = isSelected ? 'accent' : 'muted';
            return (
              <Touchable
                key={name}
                role={TAB_ROLE}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Glyph name={icon} size="lg" color={color} />
                <Typography variant="tab" color={color}>
                  {label}
                </Typography>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    width: '100%',
    maxWidth: SIZE.tabBarMaxWidth,
    height: SIZE.tabBar,
    borderRadius: CORNER.pill,
    borderWidth: SIZE.border,
    overflow: 'hidden',
  },
  tabs: { flex: 1, flexDirection: 'row', padding: SPACE.xs },
  tab: { flex: 1, alignItems: 'center', gap: SPACE.xxs, borderRadius: CORNER.pill },
});
