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

/** Replaces the record that has the same id, or appends it. */
export function upsertById(records, record) {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}
