import { startStores } from '../stores/startUp';
import { fixtureContent } from './fixtureContent';

/** Launches the stores on the files of a `temporaryDevice`, and waits for any import. */
export function launchOn(device, content = fixtureContent()) {
  return startStores({
    ...device.launch(),
    contentVersion: content.contentVersion,
    loadBundle: async () => content,
  });
}
