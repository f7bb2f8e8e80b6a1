import type { ContentBundle } from '../../Types';
import { isLaterVersion } from '../content/contentVersion';
import { bundleReader, catalogueOf } from '../storage/bundleReader';
import type { ContentReader, Repository } from '../storage/repository';
import { serveContent } from './contentStore';
import { useStorage } from './storageStore';
import { importThrough, noteDamage } from './userData';

/** The content that ships with the app. */
export interface Shipped {
  contentVersion: string;
  loadBundle: () => Promise<ContentBundle>;
}

/** Content that the database cannot give is read from the bundle. */
function backedByBundle(repository: Repository, shipped: Shipped): ContentReader {
  const read = <Value>(from: (reader: ContentReader) => Promise<Value>): Promise<Value> =>
    from(repository).catch(async (error: unknown) => {
      noteDamage(error);
      return from(bundleReader(await shipped.loadBundle()));
    });
  return {
    readCatalogue: () => read((reader) => reader.readCatalogue()),
    readItem: (type, id) => read((reader) => reader.readItem(type, id)),
    search: (query) => read((reader) => reader.search(query)),
    readFormulasIn: (category, limit) => read((reader) => reader.readFormulasIn(category, limit)),
  };
}

/** Serves the stored content, or imports the shipped content if that is later and serves it meanwhile. */
export async function startContent(repository: Repository, shipped: Shipped): Promise<void> {
  const stored = backedByBundle(repository, shipped);
  const previous = await repository.readCatalogue().catch(noteDamage);
  const isCurrent = previous && !isLaterVersion(shipped.contentVersion, previous.contentVersion);
  if (isCurrent) serveContent(stored, previous);
  // Only now, so that an ordinary launch draws Home once, with its figures.
  useStorage.setState({ ready: true });
  if (isCurrent) return;
  try {
    const bundle = await shipped.loadBundle();
    const catalogue = catalogueOf(bundle);
    serveContent(bundleReader(bundle), catalogue);
    // Home is drawn before the import takes the thread.
    await new Promise((resume) => setTimeout(resume));
    serveContent(backedByBundle(await importThrough(bundle), shipped), catalogue);
  } catch (error) {
    noteDamage(error);
    if (!previous) return;
    serveContent(stored, previous);
    useStorage.setState({ updateFailed: true });
  }
}
