import { normalise } from './normalise';
import { textFilter } from './textFilter';

test.each([
  ['矩形判定', '矩形的判定', true],
  ['二次函数图像', '二次函数的图象', true],
  ['什么是中位线', '三角形的中位线', true],
  ['弧长怎么求？', '弧长', true],
  ['判定 矩形', '矩形的判定', true],
  ['', '弧长', true],
  ['怎么求', '弧长', false],
  ['矩形 性质', '矩形的判定', false],
])('Whether %s keeps %s is %s', (typed, text, kept) => expect(textFilter(typed)(normalise(text))).toBe(kept));
