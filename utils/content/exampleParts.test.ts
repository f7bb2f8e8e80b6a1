import { exampleParts } from './exampleParts';
import { solutionRows } from './solutionRows';

test.each([
  ['题。\n一。\n二。', '题。', ['一。', '二。']],
  [
    '题：\n（1）甲；\n（2）乙。\n解：（1）一。\n（2）二。',
    '题：\n（1）甲；\n（2）乙。',
    ['解：（1）一。', '（2）二。'],
  ],
  ['题。\nA．甲\n\n证明:一。', '题。\nA．甲', ['证明:一。']],
  ['证明：两直线平行。\n一。', '证明：两直线平行。', ['一。']],
])('In %j the problem is %j', (example, problem, steps) => {
  expect(exampleParts(example)).toEqual({ problem, steps });
});

test('A reason shares a row with its conclusion, and a calculation with its next line', () => {
  const lines = ['∵ 甲，', '∴ 乙。', '原式 $=1+1$', '$=2$。', '$x=2$。'];
  expect(solutionRows(lines)).toEqual(['∵ 甲，\n∴ 乙。', '原式 $=1+1$\n$=2$。', '$x=2$。']);
});
