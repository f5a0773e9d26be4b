import type { ViewProps } from 'react-native';

/** On iOS and Android, the adjustable role's actions replace arrow keys. */
export function getArrowKeyProps(_onStep: (stepCount: number) => void): ViewProps {
  return {};
}
