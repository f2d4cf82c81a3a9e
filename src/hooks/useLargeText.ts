import {useWindowDimensions} from 'react-native';

/** True when text is so large that decoration should give up its room. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
