import { expect, type Page } from '@playwright/test';

/**
 * Closes the app and puts `bytes` in place of its database, which must exist. expo-sqlite keeps each file
 * in the browser's private file system under a random name, behind a 4 KB header that holds its path.
 */
export async function replaceDatabase(page: Page, bytes: Buffer) {
  await page.goto(new URL('/metadata.json', page.url()).href);
  const overwrite = () =>
    page.evaluate(async (base64) => {
      const HEADER = 4096;
      const data = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for (const handle of await Array.fromAsync(folder.values() as AsyncIterable<FileSystemFileHandle>)) {
        const header = await (await handle.getFile()).slice(0, HEADER).arrayBuffer();
        const [path] = new TextDecoder().decode(header).split('\0');
        if (!path.includes('study-1.db')) continue;
        const file = await handle.createWritable();
        await file.write(new Blob(path.endsWith('.db') ? [header, data] : [header]));
        await file.close();
      }
    }, bytes.toString('base64'));
  // The app's worker may hold the files for a moment after its page has gone.
  await expect(overwrite).toPass();
}

/** Closes the app, and counts its files that hold `text`. */
export async function countFilesWith(page: Page, text: string) {
  await page.goto(new URL('/metadata.json', page.url()).href);
  return page.evaluate(async (wanted) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const handles = await Array.fromAsync(folder.values() as AsyncIterable<FileSystemFileHandle>);
    const texts = await Promise.all(handles.map(async (handle) => (await handle.getFile()).text()));
    return texts.filter((all) => all.includes(wanted)).length;
  }, text);
}
