import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Every file that ships in the app. */
export const appSources: string[] = [
  ...readdirSync('.'),
  ...['components', 'pages', 'utils'].flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
  ),
].filter((path) => /\.tsx?$/.test(path) && !/\.(test|config)\.|[\\/]testing[\\/]/.test(path));
