/** Drops what SQLite's drivers would cut a text at or change: control characters and halves of an emoji. */
export function storableText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[\0-\x08\x0b-\x1f\ufeff]/g, '')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, (units) => (units.length === 2 ? units : ''))
    .trim();
}

export function storableLine(text: string): string {
  return storableText(text).replace(/\s+/g, ' ');
}
