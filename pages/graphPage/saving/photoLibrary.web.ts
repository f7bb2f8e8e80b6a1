const DOWNLOAD_MS = 10_000;

/** A browser has no photo library, so the file is downloaded. */
export async function saveToPhotos(name: string, render: () => Uint8Array): Promise<'saved' | 'denied'> {
  const href = URL.createObjectURL(new Blob([new Uint8Array(render())], { type: 'image/png' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_MS);
  return 'saved';
}
