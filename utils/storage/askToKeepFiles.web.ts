/** Unless asked, a browser that runs short of space may evict the only copy. It may still refuse. */
export function askToKeepFiles(): void {
  void navigator.storage.persist();
}
