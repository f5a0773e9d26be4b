import { useMediaQuery } from './useMediaQuery.web';

/** react-native-web's useColorScheme shares one list with every route, and so can miss a change. */
export function useIsSystemDark(): boolean {
  return useMediaQuery('(prefers-color-scheme: dark)');
}
