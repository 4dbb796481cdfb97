/** Hermes has no Intl.PluralRules; every noun passed here has a regular plural. */
export function pluralize(count, noun) {
  return count === 1 ? noun : `${noun}s`;
}

export function formatCount(count, noun) {
  return `${count} ${pluralize(count, noun)}`;
}

/** Hermes has no Intl.ListFormat. */
export function formatList(items) {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the truthy parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
