/** A phone never evicts an app's documents. */
export function askToKeepFiles(): void {}
