import { withEntries } from '../../utils/maths/entries/applyEntry';
import { readTypedValue } from '../../utils/maths/entries/typedValue';
import { EMPTY_GRAPH } from '../../utils/maths/graph/graph';
import { type Place, type Problem, problemAt } from './problems';
import type { PointSource, Sources } from './readSources';

function repeats<Item extends Place>(items: Item[], field: keyof Item & string): Problem[] {
  return items.flatMap((item) => {
    const first = items.find((other) => other[field] === item[field])!;
    return first === item
      ? []
      : [problemAt(item, `${field} ${item[field]} is already used in ${first.file}`)];
  });
}

function unknownLinks(place: Place, field: string, ids: string[], targets: Place[]): Problem[] {
  return ids.flatMap((id, index) => {
    if (ids.indexOf(id) < index) return [problemAt(place, `${field}: ${id} is listed twice`)];
    return targets.some((target) => target.id === id)
      ? []
      : [problemAt(place, `${field}: ${id} does not exist`)];
  });
}

function graphProblems(point: PointSource, field: 'graph' | 'examGraph', { presets }: Sources): Problem[] {
  const { preset: presetId, params = {}, entries } = point[field] ?? {};
  if (entries) {
    const { faults } = withEntries(EMPTY_GRAPH, entries, presets);
    return faults.map((fault) =>
      problemAt(point, `${field}.entries: the canvas refuses them (${fault.cause})`),
    );
  }
  if (!presetId) return [];
  const preset = presets.find(({ id }) => id === presetId);
  if (!preset) return unknownLinks(point, `${field}.preset`, [presetId], presets);
  return Object.entries(params).flatMap(([key, text]) => {
    const param = preset.params.find((candidate) => candidate.key === key);
    if (!param) return [problemAt(point, `${field}.params: ${presetId} has no parameter ${key}`)];
    const entry = readTypedValue(param, text);
    return 'fault' in entry
      ? [problemAt(point, `${field}.params: ${key} cannot be ${text} (${entry.fault})`)]
      : [];
  });
}

/** A chapter gives its first fault alone, since one mistyped section puts others out of place. */
function chapterProblems({ chapters, points, edition }: Sources): Problem[] {
  return chapters.flatMap((chapter) => {
    const own = points.filter((point) => point.file === chapter.file);
    const sections = Object.keys(chapter.sections);
    const indexOf = (point: PointSource): number => sections.indexOf(point.section);
    const isGraded = edition.grades.some(({ id }) => id === chapter.grade);
    return [
      ...(isGraded ? [] : [problemAt(chapter, `grade ${chapter.grade} is not in edition.yaml`)]),
      ...own
        .filter((point) => indexOf(point) < 0)
        .map((point) => problemAt(point, `section ${point.section} is not in this chapter`)),
      ...sections
        .filter((section) => !own.some((point) => point.section === section))
        .map((section) => problemAt(chapter, `section ${section} has no point`)),
      ...own
        .filter((point, index) => index > 0 && indexOf(own[index - 1]) > indexOf(point))
        .map((point) => problemAt(point, `section ${point.section} comes after a later section`)),
    ].slice(0, 1);
  });
}

export function repeatProblems({
  chapters,
  categories,
  points,
  formulas,
  mistakes,
  presets,
}: Sources): Problem[] {
  return [
    ...[chapters, categories, points, formulas, mistakes, presets].flatMap((items) =>
      repeats<Place>(items, 'id'),
    ),
    ...repeats(chapters, 'number'),
    ...repeats(categories, 'order'),
  ];
}

export function unlistedFormulas({ points, formulas }: Sources): Problem[] {
  const listed = new Set(points.flatMap((point) => point.formulas));
  return formulas
    .filter(({ id }) => !listed.has(id))
    .map((formula) => problemAt(formula, 'no point lists it'));
}

/** Everything that names another thing. */
export function linkProblems(sources: Sources): Problem[] {
  const { points, formulas, mistakes, presets } = sources;
  return [
    ...chapterProblems(sources),
    ...points.flatMap((point) => unknownLinks(point, 'formulas', point.formulas, formulas)),
    ...points.flatMap((point) => graphProblems(point, 'graph', sources)),
    ...points.flatMap((point) => graphProblems(point, 'examGraph', sources)),
    ...mistakes.flatMap((mistake) => unknownLinks(mistake, 'points', mistake.points, points)),
    ...presets.flatMap((preset) => unknownLinks(preset, 'pointId', [preset.pointId], points)),
  ];
}
