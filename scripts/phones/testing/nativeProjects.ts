import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Writes both native projects into `folder`, from a copy of the configuration. It needs no SDK. */
export function prebuild(folder: string, change: (config: any) => void = () => {}): void {
  for (const path of ['package.json', 'plugins', 'assets/icons'])
    cpSync(path, join(folder, path), { recursive: true });
  const app = JSON.parse(readFileSync('app.json', 'utf8'));
  change(app.expo);
  writeFileSync(join(folder, 'app.json'), JSON.stringify(app));
  if (!existsSync(join(folder, 'node_modules')))
    symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  const cli = ['--env-file=scripts/expo.env', 'node_modules/expo/bin/cli'];
  const keep = existsSync(join(folder, 'ios')) ? ['--no-clean'] : [];
  execFileSync(process.execPath, [...cli, 'prebuild', folder, '--no-install', ...keep], { stdio: 'pipe' });
}

/** The short names of the permissions that a manifest asks for, and of those that it removes. */
export function permissionsIn(manifest: string): { asked: string[]; removed: string[] } {
  const tags = manifest.replace(/<!--[^]*?-->/g, '').match(/<uses-permission[^>]*>/g) ?? [];
  const names = (isRemoved: boolean): string[] =>
    tags
      .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
      .map((tag) => /android:name\s*=\s*["'](?:android\.permission\.)?([^"']+)/.exec(tag)![1])
      .sort();
  return { asked: names(false), removed: names(true) };
}

function packagesIn(modules: string): string[] {
  if (!existsSync(modules)) return [];
  return readdirSync(modules)
    .filter((name) => !name.startsWith('.'))
    .map((name) => join(modules, name))
    .flatMap((path) =>
      /[\\/]@[^\\/]+$/.test(path) ? packagesIn(path) : [path, ...packagesIn(join(path, 'node_modules'))],
    );
}

/** What Gradle would merge in from each installed package. */
export function dependencyPermissions(modules: string): { manifest: string; permission: string }[] {
  return packagesIn(modules)
    .flatMap((path) =>
      ['android/src/main', 'android/src/release', 'android', 'ReactAndroid/src/main'].map((source) =>
        join(path, source, 'AndroidManifest.xml'),
      ),
    )
    .filter((manifest) => existsSync(manifest))
    .flatMap((manifest) =>
      permissionsIn(readFileSync(manifest, 'utf8')).asked.map((permission) => ({ manifest, permission })),
    );
}
