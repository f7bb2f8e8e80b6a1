import fc from 'fast-check';

import { atRest } from '../scene/atRest';
import { cameras, curve, graphOf, stages, typedCurves } from './curves';

export const sceneOf = (graph, camera, stage, fields = {}) =>
  atRest({ graph, camera, stage, tableShown: false, traced: null, ...fields });

/** Any graph, with or without a second curve, a ghost and the table's points, in any view. */
export const scenes = fc
  .record({
    first: typedCurves(),
    second: fc.option(typedCurves(), { freq: 3 }),
    overlay: fc.boolean(),
    camera: cameras,
    stage: stages,
    tableShown: fc.boolean(),
  })
  .map(({ first, second, overlay, camera, stage, tableShown }) => {
    const graph = graphOf(curve(...first), { second: second && curve(...second), overlay });
    const scene = sceneOf(graph, camera, stage, { tableShown });
    const report = () => JSON.stringify({ first, second, overlay, camera, stage, tableShown });
    return Object.defineProperty(scene, fc.toStringMethod, { value: report });
  });
