import type { LetterWords } from '../maths/answers/words';
import { translated } from './translated';

export const letterWords = translated<LetterWords>(
  {
    shape: (letter) => `As ${letter} varies`,
    quadrants: (letter) => `Quadrants by ${letter}`,
    vertex: (point, axis) => `vertex ${point}, axis ${axis}`,
    throughout: (trend) => `all through the range, ${trend}`,
    degenerate: (ofParabola) => (ofParabola ? 'not a parabola' : 'a constant function'),
    passes: (quadrants) => `through ${quadrants}`,
    misses: (quadrant) => `not through ${quadrant}`,
    throughOrigin: 'through the origin',
    hasExtreme: (least, value) => `${least ? 'minimum' : 'maximum'} ${value}`,
    atPresent: 'The rows below are for this value.',
    unsolved: 'This cannot be solved exactly here. Try the slider.',
  },
  {
    shape: (letter) => `按 ${letter} 讨论`,
    quadrants: (letter) => `${letter} 与象限`,
    vertex: (point, axis) => `顶点 ${point}，对称轴 ${axis}`,
    throughout: (trend) => `在取值范围内 ${trend}`,
    degenerate: (ofParabola) => `不是${ofParabola ? '二' : '一'}次函数`,
    passes: (quadrants) => `经过${quadrants}`,
    misses: (quadrant) => `不经过${quadrant}`,
    throughOrigin: '经过原点',
    hasExtreme: (least, value) => `最${least ? '小' : '大'}值为 ${value}`,
    atPresent: '以下是此时的性质',
    unsolved: '这里求不出准确值，可以拖动滑块试一试。',
  },
);
