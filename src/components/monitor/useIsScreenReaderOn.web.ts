/** A browser cannot tell, and react-native-web always answers true. */
export function useIsScreenReaderOn(): boolean {
  return false;
}
