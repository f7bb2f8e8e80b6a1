import type { Favourite, GraphSetup } from '../../Types';
import { contentSummary } from '../content/bundledContent';
import { computeOnce } from '../scheduling/computeOnce';
import type { Syllabus } from '../content/syllabus';
import { curveText } from '../graphs/curveText';
import { type Description, describeItem } from '../content/describeItem';
import { plainMaths } from '../typeset/plainMaths';
import { normalise } from '../search/normalise';
import { textFilter } from '../search/query';
import { graphStrings } from '../strings/graph';

function describeGraph(graph: GraphSetup, name: string): Description {
  const { family } = contentSummary.presets.find(({ id }) => id === graph.presetId)!;
  return { title: name || curveText(graph), place: graphStrings.families[family] };
}

export function describeFavourite(syllabus: Syllabus, favourite: Favourite): Description {
  const { itemType, itemId, graph, name } = favourite;
  return itemType === 'graph' ? describeGraph(graph!, name) : describeItem(syllabus, itemType, itemId);
}

function equationsOf(syllabus: Syllabus, { itemType, itemId, graph }: Favourite): string[] {
  if (graph) return graph.second ? [curveText(graph), curveText(graph.second)] : [curveText(graph)];
  return itemType === 'formula' ? [plainMaths(syllabus.formulas.get(itemId)?.latex ?? '')] : [];
}

/** Worked out at the first keystroke and not at the opening, and then once for each favourite. */
const filterTextIn = computeOnce((syllabus: Syllabus) =>
  computeOnce((favourite: Favourite) => {
    const { title, englishTitle = '', place } = describeFavourite(syllabus, favourite);
    return normalise(
      [title, englishTitle, place, favourite.note, ...equationsOf(syllabus, favourite)].join('\n'),
    );
  }),
);

/** Reads what is typed as Search does, over titles, names, notes and equations. */
export function filterFavourites(syllabus: Syllabus, favourites: Favourite[], typed: string): Favourite[] {
  const matches = textFilter(typed);
  const textOf = filterTextIn(syllabus);
  return favourites.filter((favourite) => matches(textOf(favourite)));
}
