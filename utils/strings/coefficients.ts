import type { FamilyId } from '../../Types';
import type { Sentence } from '../maths/notation/notation';
import { translated } from './translated';

const words = translated(
  {
    slope: '$k > 0$ rises and $k < 0$ falls; the larger $|k|$, the steeper the line.',
    intercept: '$b$ moves the line up and down: it meets the $y$-axis at $(0, b)$.',
    opening: '$a > 0$ opens upward; the larger $|a|$, the narrower the parabola.',
    axis: '$b$ moves the axis $x = −{b|2a}$, while the point $(0, c)$ stays.',
    constant: '$c$ moves the parabola up and down: it meets the $y$-axis at $(0, c)$.',
    sideways: '$h$ moves the parabola left and right: its axis is $x = h$.',
    lift: '$k$ moves the whole curve up and down, without changing its shape.',
    distance: 'The larger $|k|$, the farther from the origin; its sign picks the quadrants.',
    stretch: 'The larger $|A|$, the taller the curve; $A < 0$ turns it upside down.',
    frequency: 'The larger $ω$, the shorter the period.',
    phase: 'As $φ$ grows, the curve moves to the left.',
  },
  {
    slope: '$k > 0$ 时直线上升，$k < 0$ 时下降；$|k|$ 越大，直线越陡。',
    intercept: '$b$ 使直线上下平移，直线与 $y$ 轴交于点 $(0, b)$。',
    opening: '$a > 0$ 时开口向上，$a < 0$ 时向下；$|a|$ 越大，开口越小。',
    axis: '$b$ 改变对称轴 $x = −{b|2a}$ 的位置，抛物线始终经过点 $(0, c)$。',
    constant: '$c$ 使抛物线上下平移，抛物线与 $y$ 轴交于点 $(0, c)$。',
    sideways: '$h$ 使抛物线左右平移，对称轴是直线 $x = h$。',
    lift: '$k$ 使整个图象上下平移，形状不变。',
    distance: '$|k|$ 越大，双曲线离原点越远；$k$ 的符号决定所在的象限。',
    stretch: '$|A|$ 越大，图象在竖直方向拉得越长；$A < 0$ 时上下翻转。',
    frequency: '$ω$ 越大，周期越短。',
    phase: '$φ$ 增大时，图象向左平移。',
  },
);

const wave = { A: words.stretch, omega: words.frequency, phi: words.phase, k: words.lift };

/** What each coefficient does, by family and parameter key. */
export const coefficientEffects: Record<FamilyId, Record<string, Sentence>> = {
  linear: { k: words.slope, b: words.intercept },
  direct: { k: words.slope },
  'quadratic-general': { a: words.opening, b: words.axis, c: words.constant },
  'quadratic-vertex': { a: words.opening, h: words.sideways, k: words.lift },
  inverse: { k: words.distance },
  sine: wave,
  cosine: wave,
  tangent: wave,
};
