import type { FeatureWords } from '../maths/families/featureWords';
import { translated } from './translated';

const ROMAN = ['I', 'II', 'III', 'IV'];
const DIRECTIONS = { left: '左', right: '右', up: '上', down: '下' };
const growth = (rising: boolean): string => `$y$ 随 $x$ 的增大而${rising ? '增大' : '减小'}`;

export const featureWords = translated<FeatureWords>(
  {
    headings: {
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
    comma: ', ',
    none: 'none',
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
    extreme: (least, value, where) => `${least ? 'minimum' : 'maximum'} ${value} at ${where}`,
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
      range: '取值范围',
      phaseShift: '左右平移',
      unit: '单位',
    },
    comma: '，',
    none: '无',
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
    extreme: (least, value, where) => `当 ${where} 时，$y$ 有最${least ? '小' : '大'}值 ${value}`,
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
