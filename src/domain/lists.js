export function sortByOrder(records) {
  return [...records].sort((first, second) => first.order - second.order);
}

/** Sets each record's `order` to its index. */
export function assignOrder(records) {
  return records.map((record, order) => ({ ...record, order }));
}

export function moveItem(items, fromIndex, toIndex) {
  const result = items.filter((_, index) => index !== fromIndex);
  result.splice(toIndex, 0, items[fromIndex]);
  return result;
}

export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
