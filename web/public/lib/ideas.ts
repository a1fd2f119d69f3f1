/** Appends `idea` to `text`, replacing `previousIdea` if `text` still ends with it. */
export function insertIdea(
  text: string,
  previousIdea: string,
  idea: string,
): string {
  const typedText = text.endsWith(previousIdea)
    ? text.slice(0, text.length - previousIdea.length)
    : text;
  return `${typedText.trimEnd()}\n${idea}`.trimStart();
}
