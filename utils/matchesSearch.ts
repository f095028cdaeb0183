function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/’/g, "'")
    .toLowerCase();
}

/** Return whether `text` contains every word of `search`, ignoring case and diacritics. */
export function matchesSearch(text: string, search: string): boolean {
  const foldedText = foldText(text);
  return foldText(search)
    .split(/[\s?,]+/)
    .every((word) => foldedText.includes(word));
}
