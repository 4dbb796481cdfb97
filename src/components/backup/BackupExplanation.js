import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function BackupExplanation() {
  return (
    <ListCard>
      <ListRow
        icon="albums-outline"
        title="Everything you’ve saved"
        subtitle="Routines, check-ins, notes and photos. Never your passcode."
      />
      <ListRow
        icon="eye-off-outline"
        title="In a private space"
        subtitle="Protected by your Google account. Enoughly can’t see your other files."
      />
      <ListRow
        icon="hand-left-outline"
        title="Only when you ask"
        subtitle="Nothing is sent in the background."
      />
    </ListCard>
  );
}
