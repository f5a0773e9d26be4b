import Ionicons from '@expo/vector-icons/Ionicons';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { useFonts } from 'expo-font';

import { FONT_FAMILY } from './typography';

const FONT_SOURCES = {
  [FONT_FAMILY.headline]: BricolageGrotesque_800ExtraBold,
  [FONT_FAMILY.prose]: Inter_400Regular,
  [FONT_FAMILY.proseStrong]: Inter_600SemiBold,
  [FONT_FAMILY.figure]: JetBrainsMono_500Medium,
  ...Ionicons.font,
};

/** True once loading has succeeded or failed; after a failure, text uses the system's fonts. */
export function useAreFontsSettled(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
