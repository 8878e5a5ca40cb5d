export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Lower case without accents, so that "Açaí" and "acai" compare equal. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  // Most words have no accent, and normalising costs more than looking.
  return /[^ -~]/.test(lower) ? lower.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : lower;
}

/** "1 conta", "3 contas". */
export function countOf(count: number, one: string, many: string): string {
  return `${count} ${count === 1 ? one : many}`;
}
