const linesOf = (text: string): string => `\n${text.trim()}\n`;

export const holdsFear = (text: string, fear: string): boolean =>
  linesOf(text).includes(linesOf(fear));

/**
 * The field's text after a tap on a chip. A chip takes the place of another
 * chip, but goes on a line below anything that the person typed.
 */
export function afterChipTap(
  text: string,
  fear: string,
  chips: string[]
): string {
  if (text.trim() === '' || chips.includes(text.trim())) return fear;
  return holdsFear(text, fear)
    ? linesOf(text).replace(linesOf(fear), '\n').trim()
    : `${text.trim()}\n${fear}`;
}
