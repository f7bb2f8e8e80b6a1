import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

const ADD_ONLY = true;

/** The system is asked at each save, so access that was just granted in Settings works at once. */
export async function saveToPhotos(name: string, render: () => Uint8Array): Promise<'saved' | 'denied'> {
  if (!(await requestPermissionsAsync(ADD_ONLY)).granted) return 'denied';
  const file = new File(Paths.cache, name);
  try {
    file.write(render());
    await Asset.create(file.uri);
    return 'saved';
  } finally {
    if (file.exists) file.delete();
  }
}
