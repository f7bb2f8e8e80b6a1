import type { FeatureWords, FunctionWords } from '../maths/answers/words';
import { comparisonWords } from './comparisons';
import { letterWords } from './letterCases';
import { translated } from './translated';

const ROMAN = ['I', 'II', 'III', 'IV'];
const DIRECTIONS = { left: '左', right: '右', up: '上', down: '下' };
const MIRRORS = { xAxis: 'the $x$-axis', yAxis: 'the $y$-axis', origin: 'the origin' };
const CHINESE_MIRRORS = { xAxis: ' $x$ 轴', yAxis: ' $y$ 轴', origin: '原点' };
const extremeName = (least: boolean): string => (least ? 'minimum' : 'maximum');
const chineseExtreme = (least: boolean, value: string, where: string): string =>
  `当 ${where} 时，$y$ 有最${least ? '小' : '大'}值 ${value}`;
const growth = (rising: boolean): string => `$y$ 随 $x$ 的增大而${rising ? '增大' : '减小'}`;

const functionWords = translated<FunctionWords>(
  {
    headings: {
      equation: 'Function',
      ghost: 'From the original',
      points: 'Points',
      fixedPoint: 'Fixed point',
      extremes: 'Greatest and least',
      sign: 'Sign of y',
      signs: 'Signs',
      kind: 'Kind',
      xAxis: 'On x-axis',
      yAxis: 'On y-axis',
      quadrants: 'Quadrants',
      trend: 'Trend',
      area: 'Area',
      vertex: 'Vertex',
      roots: 'Roots',
      otherForm: 'Other form',
      opening: 'Opening',
      axis: 'Axis',
      shift: 'Shift',
      asymptotes: 'Asymptotes',
      amplitude: 'Amplitude',
      period: 'Period',
      range: 'Range',
      phaseShift: 'Phase shift',
      unit: 'Unit',
    },
    constant: 'constant function',
    wholeAxis: 'every point: the line is the $x$-axis',
    quadrants: (numbers) => numbers.map((number) => ROMAN[number - 1]).join(', ') || 'none',
    trend: (rising) => `$y$ ${rising ? 'rises' : 'falls'} as $x$ increases`,
    trendWhere: (condition, rising) => `${rising ? 'rises' : 'falls'} for ${condition}`,
    trendInEachQuadrant: (rising) =>
      `within each quadrant, $y$ ${rising ? 'rises' : 'falls'} as $x$ increases`,
    triangleArea: (area) => `the triangle with the axes has area ${area}`,
    rectangleArea: (area) => `the rectangle between the axes and any point of the curve has area ${area}`,
    opening: (upwards) => `opens ${upwards ? 'upward' : 'downward'}`,
    extreme: (least, value, where) => `${extremeName(least)} ${value} at ${where}`,
    flatExtreme: (least, value, where) => `${extremeName(least)} ${value} for ${where}`,
    noExtreme: (least, nears) =>
      `no ${extremeName(least)}${nears ? `: $y$ comes close to ${nears}, which is not reached` : ''}`,
    flatWhere: (condition) => `constant for ${condition}`,
    emptyRange: 'the range holds no $x$',
    undefinedThere: '$y$ is undefined there',
    outsideRange: (point) => `${point} is outside the range`,
    reflection: (original, mirror) => `${original} reflected in ${MIRRORS[mirror]}`,
    orElse: (way) => `or ${way}`,
    liesOn: (point) => `${point} lies on the graph`,
    liesOff: (point, instead) =>
      `${point} is not on the graph${instead ? `: at ${instead.x}, ${instead.y}` : ''}`,
    fixedPoints: (letter, points) => `passes through ${points} whatever ${letter} is`,
    becameLine: 'no $x²$ term: a line now',
    vanished: 'the numerator is 0: no hyperbola',
    signs: {
      note: 'For $y = ax² + bx + c$. Tap one to see where it is read.',
      axis: (axis, side) =>
        side === 'on'
          ? 'the axis is the $y$-axis'
          : `the axis ${axis} is ${side} of the $y$-axis, so $a$ and $b$ have ${side === 'left' ? 'the same sign' : 'opposite signs'}`,
      height: (x, y) => `at ${x}, ${y}`,
      product: 'multiply the signs of $a$, $b$ and $c$',
      axisAgainst: (axis, upwards) => `the axis has ${axis}, and $a ${upwards ? '>' : '<'} 0$`,
    },
    line: (equation) => `the line ${equation}`,
    rootCounts: ['no real roots', 'two equal real roots', 'two distinct real roots'],
    shift: (original, moves) =>
      `${original} moved ${moves.map(({ direction, distance }) => `${direction} ${distance}`).join(', ')}`,
    everyInteger: (equation) => `${equation} for every integer $n$`,
    allNumbers: 'all real numbers',
    radians: '$x$ is in radians: $π$ is 180°',
  },
  {
    headings: {
      equation: '函数',
      ghost: '图象变换',
      points: '点与图象',
      fixedPoint: '恒过定点',
      extremes: '最值',
      sign: 'y 的正负',
      signs: '系数符号',
      kind: '类型',
      xAxis: '与 x 轴交点',
      yAxis: '与 y 轴交点',
      quadrants: '象限',
      trend: '增减性',
      area: '面积',
      vertex: '顶点',
      roots: '方程的根',
      otherForm: '其他形式',
      opening: '开口',
      axis: '对称轴',
      shift: '平移',
      asymptotes: '渐近线',
      amplitude: '振幅',
      period: '周期',
      range: 'y 的取值范围',
      phaseShift: '左右平移',
      unit: '单位',
    },
    constant: '常值函数',
    wholeAxis: '图象就是 $x$ 轴',
    quadrants: (numbers) =>
      numbers.length > 0
        ? `第${numbers.map((number) => '一二三四'[number - 1]).join('、')}象限`
        : '不经过任何象限',
    trend: growth,
    trendWhere: (condition, rising) => `当 ${condition} 时，${growth(rising)}`,
    trendInEachQuadrant: (rising) => `在每个象限内，${growth(rising)}`,
    triangleArea: (area) => `与坐标轴围成的三角形面积为 ${area}`,
    rectangleArea: (area) => `过图象上任一点向两轴作垂线，与两轴围成的矩形面积为 ${area}`,
    opening: (upwards) => `开口向${upwards ? '上' : '下'}`,
    extreme: chineseExtreme,
    flatExtreme: chineseExtreme,
    noExtreme: (least, nears) =>
      `没有最${least ? '小' : '大'}值${nears ? `：$y$ 无限接近 ${nears}，但取不到` : ''}`,
    flatWhere: (condition) => `当 ${condition} 时，$y$ 不变`,
    emptyRange: '取值范围内没有 $x$',
    undefinedThere: '$y$ 没有意义',
    outsideRange: (point) => `${point} 不在取值范围内`,
    reflection: (original, mirror) => `与 ${original} 关于${CHINESE_MIRRORS[mirror]}对称`,
    orElse: (way) => `或${way}`,
    liesOn: (point) => `点 ${point} 在图象上`,
    liesOff: (point, instead) =>
      `点 ${point} 不在图象上${instead ? `：当 ${instead.x} 时，${instead.y}` : ''}`,
    fixedPoints: (letter, points) => `无论 ${letter} 取何值，图象都经过 ${points}`,
    becameLine: '二次项系数为 0，图象是直线',
    vanished: '分子为 0，不再是双曲线',
    signs: {
      note: '对于 $y = ax² + bx + c$。点一项，看它从图上哪里读出。',
      axis: (axis, side) =>
        side === 'on'
          ? '对称轴是 $y$ 轴'
          : `对称轴 ${axis} 在 $y$ 轴${DIRECTIONS[side]}侧，$a$，$b$ ${side === 'left' ? '同' : '异'}号`,
      height: (x, y) => `当 ${x} 时，${y}`,
      product: '把 $a$，$b$，$c$ 的符号相乘',
      axisAgainst: (axis, upwards) => `对称轴 ${axis}，且 $a ${upwards ? '>' : '<'} 0$`,
    },
    line: (equation) => `直线 ${equation}`,
    rootCounts: ['没有实数根', '两个相等的实数根', '两个不相等的实数根'],
    shift: (original, moves) =>
      `由 ${original} ${moves
        .map(({ direction, distance }) => `向${DIRECTIONS[direction]}平移 ${distance} 个单位长度`)
        .join('，再')}得到`,
    everyInteger: (equation) => `${equation}（$n$ 为整数）`,
    allNumbers: '全体实数',
    radians: '$x$ 的单位是弧度，$π$ 弧度就是 180°',
  },
);

export const featureWords: FeatureWords = { ...functionWords, ...comparisonWords, letters: letterWords };
