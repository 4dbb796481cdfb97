import { useEffect } from 'react';
import { ignoreError } from '../domain/errors';
import { useAppStore, useServices } from './useAppStore';
import { usePalette } from './usePalette';

/** Keeps the native window in step with the theme and the lock, and hides the splash screen. */
export function useSystemUi() {
  const { systemUi } = useServices();
  const { colorScheme, backgroundGradient } = usePalette();
  const lockEnabled = useAppStore((state) => state.settings.lockEnabled);
  const backgroundColor = backgroundGradient[1];

  useEffect(() => {
    systemUi.applyTheme({ colorScheme, backgroundColor }).catch(ignoreError);
  }, [systemUi, colorScheme, backgroundColor]);

  useEffect(() => {
    systemUi.setAppSwitcherProtection(lockEnabled).catch(ignoreError);
  }, [systemUi, lockEnabled]);

  useEffect(() => {
    systemUi.hideSplashScreen();
  }, [systemUi]);
}
