import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_WITH_ARTWORK = 190;

/** True when text is so large that artwork at the start of a row would split its words. */
export function useIsTextOnlyLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_WITH_ARTWORK;
}
