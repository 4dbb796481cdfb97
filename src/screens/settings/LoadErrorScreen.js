import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useEraseAllData } from '../../hooks/useEraseAllData';

export function LoadErrorScreen({ navigation }) {
  const { loadStoredState } = useActions();
  const confirmErase = useEraseAllData();
  const isTooNew = useAppStore((state) => state.loadErrorCode === 'storageTooNew');
  const message = isTooNew
    ? 'It was saved by a newer version of Enoughly. Nothing has been changed. Update the app to open it.'
    : 'Nothing has been changed or removed. Trying again, or restarting your phone, often helps.';

  return (
    <Screen isCentered>
      <EmptyState icon="file-tray-outline" title="Your data couldn’t be opened" message={message}>
        <Button label="Retry" onPress={loadStoredState} />
        <Button
          label="Restore a backup"
          variant="secondary"
          onPress={() => navigation.navigate('Backup')}
        />
        <Button label="Erase all data" variant="danger" onPress={confirmErase} />
      </EmptyState>
    </Screen>
  );
}
