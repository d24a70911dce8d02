const HALF_A_CHARACTER = /[\ud800-\udbff]$/;

/** The start of a text as one paragraph, so that a row never lays out more than it can show. */
export function excerpt(text: string, length: number): string {
  const start = text.slice(0, length).replace(/\s+/g, ' ').trim();
  return text.length > length
    ? `${start.replace(HALF_A_CHARACTER, '')}…`
    : start;
}
