import { givenAreaRow, movingTriangleOf } from '../../../utils/maths/answers/givenArea';
import { givenExtremeRow, withUnknownExtreme } from '../../../utils/maths/answers/givenExtreme';
import { gapPairsOf, givenGapRow } from '../../../utils/maths/answers/givenGap';
import type { Feature } from '../../../utils/maths/answers/types';
import type { Value } from '../../../utils/maths/exact/values';
import type { Graph } from '../../../utils/maths/graph/graph';
import { featureWords } from '../../../utils/strings/features';
import { toolStrings } from '../../../utils/strings/graphTools';

export interface NumberQuestion {
  label: string;
  /** What the dialog calls the number. */
  asksFor: string;
  answerTo: (value: Value) => Feature;
}

export function areaQuestion(graph: Graph): NumberQuestion | null {
  const triangle = movingTriangleOf(graph);
  if (!triangle) return null;
  return {
    label: toolStrings.givenArea(triangle.moving.name),
    asksFor: toolStrings.area,
    answerTo: (area) => givenAreaRow(triangle, area, graph.variable, featureWords),
  };
}

export function gapQuestion(graph: Graph): NumberQuestion | null {
  if (gapPairsOf(graph).length === 0) return null;
  return {
    label: toolStrings.givenGap(graph.variable),
    asksFor: toolStrings.gap,
    answerTo: (gap) => givenGapRow(graph, gap, featureWords),
  };
}

export function extremeQuestion(graph: Graph): NumberQuestion | null {
  const read = withUnknownExtreme(graph);
  if (!read) return null;
  return {
    label: toolStrings.givenExtreme(read.letter),
    asksFor: toolStrings.extreme,
    answerTo: (value) => givenExtremeRow(graph, read, value, featureWords),
  };
}
