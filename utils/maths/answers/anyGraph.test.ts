import fc from 'fast-check';

import { featureWords } from '../../strings/features';
import { clamp } from '../clamp';
import { presets, typed } from '../entries/testing/read';
import { decimalRatio, ratio } from '../exact/ratio';
import { pointsOnOffer, withChosenPoints, withMovingPoint } from '../graph/adding';
import { withLetters } from '../graph/letters';
import { letterParam } from '../graph/presets';
import { captionOf } from './captions';
import { comparisonsOf } from './comparisons';
import { featuresOf } from './features';
import { lookUp } from './lookUp';
import { tableOf } from './table';

const VIEW = { xMin: -6, xMax: 6, yMin: -6, yMax: 6 };
const numbers = fc.constantFrom(
  '1',
  '(−2)',
  '0.5',
  '(1/3)',
  '√3',
  '(1−√3)',
  '999999',
  '(1/999999)',
  'm',
  '(m−1)',
  '(2/m)',
  'm²',
);
const forms = fc.constantFrom(
  '#x+#',
  '#x²+#x+#',
  '#(x−#)²+#',
  '#/x',
  '#',
  '#sin(#x)+#',
  'tan(2x+1)',
  'cos(#x+π/3)',
);
const ranges = fc.constantFrom(
  '',
  '',
  '(x≥#)',
  '(x<#)',
  '(#≤x≤3)',
  '(x为整数)',
  '(#<x≤999999，x为整数)',
  '(0≤x≤π)',
  '(x≤0)，#x(x>0)',
);
const entries = fc
  .tuple(forms, ranges, fc.array(numbers, { minLength: 5, maxLength: 5 }))
  .map(([form, range, values]) => `y=${form}${range}`.replace(/#/g, (_, at) => values[at % 5]));

test('Whatever can be typed is answered in whole sentences at every value of its letter', () => {
  fc.assert(
    fc.property(
      fc.array(entries, { minLength: 1, maxLength: 3 }),
      fc.integer({ min: -4, max: 4 }),
      (texts, halves) => {
        const opened = typed(texts.join(';')).graph;
        fc.pre(opened !== undefined);
        const { min, max } = letterParam(opened, presets, 'm');
        const moving = withMovingPoint(opened, VIEW);
        const measured = withChosenPoints(moving, pointsOnOffer(moving).slice(0, 3));
        const graph = withLetters(
          { ...measured, pinned: opened.functions[0].pieces, overlay: true },
          { m: decimalRatio(clamp(halves / 2, min, max), 1) },
        );
        const rows = [
          ...featuresOf(graph, featureWords),
          ...comparisonsOf(graph, featureWords),
          ...['x', 'y'].map((given) => lookUp(graph, { given, value: ratio(1) }, featureWords)),
        ];
        const cells = tableOf(graph).flatMap(({ x, y }) => [x.text, y?.text ?? '']);
        const all = [captionOf(graph, featureWords), ...cells, ...rows.flatMap(({ lines }) => lines)];
        expect(
          all.filter((text) =>
            /NaN|Infinity|undefined(?! there)|\|0\}|[<≤=>≥] \$|\$ [<≤]|−0(?!\.)/.test(text),
          ),
        ).toEqual([]);
        expect(cells.length).toBeLessThan(150);
      },
    ),
    { numRuns: 300, examples: [[['y=msin(mx)'], 0]] },
  );
});
