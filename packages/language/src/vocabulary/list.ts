/** Vocabulary is written as comma-separated text, which is easier to scan than arrays. */
export function list(text: string): string[] {
  return text
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

export function setOf(text: string): ReadonlySet<string> {
  return new Set(list(text));
}

/** The list as one choice in a regular expression, longest first. */
export function anyOf(items: Iterable<string>): string {
  return `(?:${[...items].sort((a, b) => b.length - a.length).join('|')})`;
}

/** Turns `{ hoje: 'hj, oje' }` into a look-up from each item to its heading. */
export function headingsOf<Heading extends string>(
  lists: Record<Heading, string>,
): Map<string, Heading> {
  const headings = Object.keys(lists) as Heading[];
  return new Map(
    headings.flatMap((heading) => list(lists[heading]).map((item) => [item, heading])),
  );
}
