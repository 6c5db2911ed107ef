/** `text` cut to `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** "Coil 3": `prefix` with the first number from `start` that no record uses. */
export function createNumberedLabel(
  prefix: string,
  start: number,
  records: { label: string }[],
): string {
  const usedLabels = new Set(records.map(({ label }) => label));
  let number = start;
  while (usedLabels.has(`${prefix} ${number}`)) number++;
  return `${prefix} ${number}`;
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Matches label and note, ignoring case, accents and character width. */
export function searchRecords<T extends { label: string; note: string }>(
  records: T[],
  query: string,
): T[] {
  const term = normalizeForSearch(query.trim());
  return term === ''
    ? records
    : records.filter(({ label, note }) => normalizeForSearch(`${label}\n${note}`).includes(term));
}
