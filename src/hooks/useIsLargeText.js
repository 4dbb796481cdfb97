import { useWindowDimensions } from 'react-native';
import { useAppStore } from './useAppStore';

// Below this width in scaled points, text no longer fits beside artwork or in three columns.
const MIN_SCALED_WIDTH = 290;

/** True when side-by-side layouts must stack because of the system text size. */
export function useIsLargeText() {
  const { width } = useWindowDimensions();
  return width / useAppStore((state) => state.fontScale) < MIN_SCALED_WIDTH;
}
