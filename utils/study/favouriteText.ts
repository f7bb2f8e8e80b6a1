import type { Favourite } from '../../Types';
import { computeOnce } from '../scheduling/computeOnce';
import type { Syllabus } from '../content/syllabus';
import { readStarredGraph, type StarredGraph } from '../graphs/starredGraph';
import { type Description, describeItem } from '../content/describeItem';
import { plainMaths } from '../typeset/plainMaths';
import { normalise } from '../search/normalise';
import { textFilter } from '../search/textFilter';
import { favouriteStrings } from '../strings/favourites';

/** Null for a graph that cannot be read, and for the other types. */
export function graphOf({ graph }: Favourite): StarredGraph | null {
  return graph ? readStarredGraph(graph) : null;
}

export function describeFavourite(syllabus: Syllabus, favourite: Favourite): Description {
  const { itemType, itemId, name } = favourite;
  if (itemType !== 'graph') return describeItem(syllabus, itemType, itemId);
  const graph = graphOf(favourite);
  return graph
    ? { title: name || graph.equations[0], place: graph.place }
    : { title: name || favouriteStrings.aGraph, place: favouriteStrings.unreadable };
}

function equationsOf(syllabus: Syllabus, favourite: Favourite): string[] {
  const { itemType, itemId } = favourite;
  if (itemType === 'graph') return graphOf(favourite)?.equations ?? [];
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
  if (typed === '') return favourites;
  const matches = textFilter(typed);
  const textOf = filterTextIn(syllabus);
  return favourites.filter((favourite) => matches(textOf(favourite)));
}
