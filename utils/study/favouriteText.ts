import type { Favourite, GraphSetup } from '../../Types';
import { contentSummary } from '../content/bundledContent';
import { computeOnce } from '../scheduling/computeOnce';
import type { Contents } from '../content/syllabus';
import { curveText } from '../graphs/curveText';
import { type Description, describeItem } from '../content/describeItem';
import { plainMaths } from '../typeset/plainMaths';
import { normalise } from '../search/normalise';
import { isTooLong, parseQuery } from '../search/query';
import { graphStrings } from '../strings/graph';

function describeGraph(graph: GraphSetup, name: string): Description {
  const { family } = contentSummary.presets.find(({ id }) => id === graph.presetId)!;
  return { title: name || curveText(graph), place: graphStrings.families[family] };
}

export function describeFavourite(contents: Contents, favourite: Favourite): Description {
  const { itemType, itemId, graph, name } = favourite;
  return itemType === 'graph' ? describeGraph(graph!, name) : describeItem(contents, itemType, itemId);
}

function equationsOf(contents: Contents, { itemType, itemId, graph }: Favourite): string[] {
  if (graph) return graph.second ? [curveText(graph), curveText(graph.second)] : [curveText(graph)];
  return itemType === 'formula' ? [plainMaths(contents.formulas.get(itemId)?.latex ?? '')] : [];
}

/** Worked out at the first keystroke and not at the opening, and then once for each favourite. */
const filterTextIn = computeOnce((contents: Contents) =>
  computeOnce((favourite: Favourite) => {
    const { title, englishTitle = '', place } = describeFavourite(contents, favourite);
    return normalise(
      [title, englishTitle, place, favourite.note, ...equationsOf(contents, favourite)].join('\n'),
    );
  }),
);

/** Reads what is typed as Search does, over titles, names, notes and equations. */
export function filterFavourites(contents: Contents, favourites: Favourite[], typed: string): Favourite[] {
  if (isTooLong(typed)) return [];
  const { terms } = parseQuery(typed);
  const textOf = filterTextIn(contents);
  return favourites.filter((favourite) =>
    terms.every((spellings) => spellings.some((spelling) => textOf(favourite).includes(spelling))),
  );
}
