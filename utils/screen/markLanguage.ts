/** A phone knows its own language. */
export function markLanguage(): void {}
