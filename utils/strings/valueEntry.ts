import type { PresetParam } from '../../Types';
import { roundedText } from '../maths/notation/numberText';
import { LARGEST_VALUE, limitsOf } from '../maths/exact/values';
import { type EntryFault, LONGEST_VALUE } from '../maths/entries/typedValue';
import { translated } from './translated';

const lowest = (param: PresetParam): string => roundedText(limitsOf(param).min);
const highest = (param: PresetParam): string => roundedText(limitsOf(param).max);

interface EntryStrings {
  title: (name: string) => string;
  confirm: string;
  faults: Record<EntryFault, (param: PresetParam) => string>;
  badLink: (name: string, cause: string) => string;
  badWidth: string;
}

export const entryStrings = translated<EntryStrings>(
  {
    title: (name) => `Value of ${name}`,
    confirm: 'OK',
    faults: {
      empty: () => 'Type a number first',
      tooLong: () => `Too long: at most ${LONGEST_VALUE} characters`,
      notANumber: ({ takesPi }) => `Not a number. Type it like 2, −0.75 or ${takesPi ? '2π/3' : '1/3'}`,
      mixedNumber: () => 'Type a mixed number as one fraction, like 3/2',
      zeroDenominator: () => 'The denominator cannot be 0',
      tooFine: () => `The denominator can be at most ${LARGEST_VALUE} (6 decimal places)`,
      piNotAllowed: () => 'Only φ can contain π',
      rootNotAllowed: ({ label }) => `${label} cannot contain a square root`,
      twoRoots: () => 'A graph can hold only one kind of square root',
      zero: ({ label }) => `${label} cannot be 0`,
      outOfRange: (param) => `${param.label} must be between ${lowest(param)} and ${highest(param)}`,
    },
    badLink: (name, cause) => `The link’s ${name} was not used. ${cause}`,
    badWidth: 'It must be a number above 0',
  },
  {
    title: (name) => `输入 ${name} 的值`,
    confirm: '确定',
    faults: {
      empty: () => '请先输入一个数',
      tooLong: () => `太长了，最多 ${LONGEST_VALUE} 个字符`,
      notANumber: ({ takesPi }) => `这不是一个数。可以这样输入：2，−0.75，${takesPi ? '2π/3' : '1/3'}`,
      mixedNumber: () => '带分数请化成假分数，如 3/2',
      zeroDenominator: () => '分母不能为 0',
      tooFine: () => `分母最大为 ${LARGEST_VALUE}（最多六位小数）`,
      piNotAllowed: () => '只有 φ 可以含 π',
      rootNotAllowed: ({ label }) => `${label} 不能含根号`,
      twoRoots: () => '一个图里只能有一种根号（同类二次根式）',
      zero: ({ label }) => `${label} 不能为 0`,
      outOfRange: (param) => `${param.label} 要在 ${lowest(param)} 到 ${highest(param)} 之间`,
    },
    badLink: (name, cause) => `没有使用链接中的 ${name}：${cause}`,
    badWidth: '它必须是正数',
  },
);
