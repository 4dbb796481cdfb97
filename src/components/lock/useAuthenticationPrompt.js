import { useState } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { OverlayScreen } from '../common/OverlayScreen';
import { PasscodePrompt } from './PasscodePrompt';

/**
 * `requireAuthentication(task)` runs `task` once the user is verified, or at once while the lock
 * is off. The caller renders `authenticationPrompt`.
 */
export function useAuthenticationPrompt() {
  const lockEnabled = useAppStore((state) => state.settings.lockEnabled);
  const [request, setRequest] = useState(null);

  function requireAuthentication(task) {
    if (lockEnabled) setRequest({ task });
    else task();
  }

  function handleVerified() {
    setRequest(null);
    request.task();
  }

  const authenticationPrompt = request && (
    <OverlayScreen isCentered onClose={() => setRequest(null)}>
      <PasscodePrompt title="Confirm it’s you" onVerified={handleVerified} />
    </OverlayScreen>
  );
  return { requireAuthentication, authenticationPrompt };
}
