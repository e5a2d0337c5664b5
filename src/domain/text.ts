export function selectPlural(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return count === 1 ? singular : plural;
}

/** For small integer counts: "1 day", "3 entries". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count} ${selectPlural(count, singular, plural)}`;
}

/** Example: "iron, zinc and copper". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
