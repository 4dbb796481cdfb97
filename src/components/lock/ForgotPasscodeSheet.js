import { useEraseAllData } from '../../hooks/useEraseAllData';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

export function ForgotPasscodeSheet({ onClose }) {
  const confirmErase = useEraseAllData();

  function handleErase() {
    onClose();
    confirmErase();
  }

  return (
    <Sheet title="Forgot passcode?" onClose={onClose}>
      <AppText tone="textMuted">
        Your passcode never leaves this phone, so nobody can reset it. There are two ways back in.
      </AppText>
      <ListCard>
        <ListRow
          icon="refresh-outline"
          title="Erase all data"
          subtitle="This clears the passcode along with everything on this phone. You can then restore a backup."
        />
        <ListRow
          icon="cloud-download-outline"
          title="Reinstall and restore"
          subtitle="Reinstall Enoughly and restore your Google Drive backup. It opens with the lock off."
        />
      </ListCard>
      <Button label="Erase all data" variant="danger" onPress={handleErase} />
    </Sheet>
  );
}
