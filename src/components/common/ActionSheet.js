import { ListCard } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Each of `actions` holds ListRow props; falsy entries are omitted. Pressing one closes the sheet. */
export function ActionSheet({ title, actions, onClose }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions.filter(Boolean).map((action) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={false}
            onPress={() => runAction(action)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
