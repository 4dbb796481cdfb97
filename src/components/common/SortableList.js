import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';
import { moveItem } from '../../domain/lists';
import { MIN_TARGET_SIZE } from '../../styles/spacing';
import { Icon } from './Icon';
import { ScrollRefContext } from './Screen';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

/** Reorders `ids` when an item's DragHandle is dragged. `renderItem` receives `{ item: id }`. */
export function SortableList({ ids, renderItem, gap = 0, onReorder }) {
  return (
    <Sortable.Grid
      data={ids}
      renderItem={renderItem}
      rowGap={gap}
      customHandle
      overDrag="vertical"
      activeItemScale={1.02}
      activeItemShadowOpacity={0}
      inactiveItemOpacity={0.7}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={useContext(ScrollRefContext)}
      onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
    />
  );
}

/** A tap calls `onPress`, which offers a way to reorder without dragging. */
export function DragHandle({ label, onPress }) {
  return (
    <Sortable.Handle>
      <Sortable.Touchable
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={onPress}
        onTap={onPress}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" tone="textMuted" />
      </Sortable.Touchable>
    </Sortable.Handle>
  );
}

/** Returns the ActionSheet actions that move `id` by one position. */
export function getMoveActions(ids, id, onReorder) {
  const index = ids.indexOf(id);
  const moveBy = (offset) => onReorder(moveItem(ids, index, index + offset));
  return [
    index > 0 && { icon: 'arrow-up', title: 'Move up', onPress: () => moveBy(-1) },
    index < ids.length - 1 && { icon: 'arrow-down', title: 'Move down', onPress: () => moveBy(1) },
  ];
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
