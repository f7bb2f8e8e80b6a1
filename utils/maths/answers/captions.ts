import { familyOf } from '../families';
import { curveOf, nameOf } from '../graph/equations';
import { type Graph, type Piece, selectedFunction } from '../graph/graph';
import { plainSentence, type Sentence } from '../notation/notation';
import { sentenceInOwnLetters } from './ownLetters';
import { isUnrestricted } from './parts';
import type { FeatureWords } from './words';

/** Wide enough to part Δ from its meaning on one line. */
const GAP = '\u2003';

function changeOfKind(pieces: Piece[], words: FeatureWords): Sentence | null {
  const changed = pieces.find((piece) => curveOf(piece) !== piece);
  if (!changed) return null;
  return changed.family === 'inverse' ? words.vanished : words.becameLine;
}

/** One line about the selected function, such as its Δ. Beside another graph, Δ would read as being about the pair. */
export function captionOf(graph: Graph, words: FeatureWords): string {
  const selected = selectedFunction(graph);
  if (!selected) return '';
  const { pieces } = selected;
  const [piece] = pieces;
  const change = changeOfKind(pieces, words);
  // A range may leave out the roots that Δ counts.
  const own = isUnrestricted(pieces) ? (familyOf(piece).caption?.(piece.params, words) ?? []) : [];
  const text = plainSentence(sentenceInOwnLetters(change ?? own.join(GAP), graph.variable, selected.name));
  const isAlone = graph.functions.length + graph.uprights.length === 1;
  if (!change && !(isAlone && graph.figures.length === 0)) return '';
  return isAlone ? text : `${nameOf(graph, graph.selected)}: ${text}`;
}
