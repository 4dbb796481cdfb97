import { useWindowDimensions } from 'react-native';
import { useAppStore } from './useAppStore';

/** The window width in units of the system text size. */
function useScaledWidth() {
  return useWindowDimensions().width / useAppStore((state) => state.fontScale);
}

export function useIsShortWindow() {
  return useWindowDimensions().height < 720;
}

/** True when a name no longer fits beside seven columns. */
export function useIsNarrow() {
  return useScaledWidth() < 350;
}

/** True when text no longer fits beside artwork or in three columns. */
export function useIsLargeText() {
  return useScaledWidth() < 290;
}
