import type { ContentBundle, ContentType } from '../../Types';
import { isLaterVersion } from '../../utils/content/contentVersion';
import { digestOf } from './cache';
import { type Problem, problemAt } from './problems';
import type { Sources } from './readSources';

type Release = NonNullable<Sources['release']>;

const TYPES = ['point', 'formula', 'mistake'] as const;

function liveIds(content: Sources | ContentBundle, type: ContentType): string[] {
  return content[`${type}s`].map(({ id }) => id);
}

/** Retired ids count as released for good: a phone may skip the version that retired them. */
export function releaseOf(bundle: ContentBundle): Release {
  const idsOf = (type: ContentType): string[] =>
    [
      ...liveIds(bundle, type),
      ...bundle.retired.filter((entry) => entry.type === type).map(({ id }) => id),
    ].sort();
  return {
    version: bundle.contentVersion,
    digest: digestOf(JSON.stringify({ ...bundle, contentVersion: undefined })),
    ids: { point: idsOf('point'), formula: idsOf('formula'), mistake: idsOf('mistake') },
  };
}

export function idProblems(sources: Sources): Problem[] {
  return TYPES.flatMap((type) => {
    const live = new Set(liveIds(sources, type));
    const retired = sources.retired.filter((entry) => entry.type === type);
    const dropped = (sources.release?.ids[type] ?? []).filter(
      (id) => !live.has(id) && !retired.some((entry) => entry.id === id),
    );
    return [
      ...dropped.map((id) => ({
        file: 'retired.yaml',
        id,
        cause: `this released ${type} is gone: restore its id, or retire it if it was dropped on purpose`,
      })),
      ...retired.flatMap((entry) => {
        if (live.has(entry.id)) return [problemAt(entry, `this ${type} is retired but still exists`)];
        if (retired.find(({ id }) => id === entry.id) !== entry)
          return [problemAt(entry, 'is retired twice')];
        const isLost = entry.successor && !live.has(entry.successor);
        return isLost ? [problemAt(entry, `its successor ${entry.successor} is not a current ${type}`)] : [];
      }),
    ];
  });
}

export function versionProblems(bundle: ContentBundle, release: Release | undefined): Problem[] {
  if (!release) return [];
  const place = { file: 'edition.yaml' };
  if (isLaterVersion(release.version, bundle.contentVersion))
    return [problemAt(place, `the version is lower than the released ${release.version}`)];
  const isStale =
    !isLaterVersion(bundle.contentVersion, release.version) && releaseOf(bundle).digest !== release.digest;
  return isStale ? [problemAt(place, `the content changed since ${release.version}: raise the version`)] : [];
}
