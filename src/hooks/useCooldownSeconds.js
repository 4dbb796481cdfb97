import { useEffect, useReducer } from 'react';
import { getCooldownSeconds } from '../domain/lock';
import { useActions, useAppStore, useServices } from './useAppStore';

const TICK_INTERVAL_MS = 250;

/** Returns the seconds left in the passcode cooldown, and re-renders as they pass. */
export function useCooldownSeconds() {
  const { clock } = useServices();
  const { clampCooldown } = useActions();
  const lockoutUntil = useAppStore((state) => state.settings.lockoutUntil);
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  const seconds = getCooldownSeconds(lockoutUntil, clock.getNow());
  const isCoolingDown = seconds > 0;

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setInterval(() => {
      clampCooldown();
      forceRender();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isCoolingDown, clampCooldown]);

  return seconds;
}
