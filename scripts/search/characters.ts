import { Converter } from 'opencc-js/t2cn';
import { customPinyin, pinyin } from 'pinyin-pro';

import type { SearchTables } from '../../Types';
import { isChinese } from '../../utils/search/normalise';

// Readings that maths has, and that a general dictionary gets wrong.
customPinyin({
  弦长: 'xian chang',
  弧长: 'hu chang',
  边长: 'bian chang',
  重心: 'zhong xin',
  重叠: 'chong die',
  切线长: 'qie xian chang',
  增长率: 'zeng zhang lv',
  调查: 'diao cha',
  单调: 'dan diao',
  还原: 'huan yuan',
  色子: 'shai zi',
});

/** Characters that pupils take for a term's own, by its looks or by misreading it, and so its sound. */
const MISTAKEN = {
  玄: 'xian',
  弦: 'xuan',
  棱: 'ling',
  孤: 'hu',
  项: 'ding',
  傍: 'pang',
  曾: 'zeng',
  椎: 'zhui',
};

const read = (text: string): string[] => pinyin(text, { toneType: 'none', type: 'array', v: true });

const ALL_CHARACTERS = Array.from({ length: 0x9fa6 - 0x4e00 }, (_, at) => String.fromCharCode(0x4e00 + at));

/** The 6763 characters of GB 2312, which are those that a keyboard offers first. */
function commonCharacters(): string[] {
  const codes = Array.from({ length: 72 * 94 }, (_, at) => [0xb0 + Math.floor(at / 94), 0xa1 + (at % 94)]);
  return [...new TextDecoder('gbk').decode(Uint8Array.from(codes.flat()))].filter(isChinese);
}

/** A character has its usual reading, and each that it has in one of the names. */
export function syllablesOf(names: string): SearchTables['syllables'] {
  const bySyllable = new Map<string, Set<string>>();
  const add = (character: string, syllable: string): unknown =>
    bySyllable.set(syllable, (bySyllable.get(syllable) ?? new Set<string>()).add(character));
  for (const phrase of new Set(names.match(/[\u4e00-\u9fff]+/g))) {
    read(phrase).forEach((syllable, at) => add(phrase[at], syllable));
  }
  for (const character of commonCharacters()) add(character, read(character)[0]);
  for (const [character, syllable] of Object.entries(MISTAKEN)) add(character, syllable);

  const used = new Set(names);
  const parted = (characters: string[]): [string, string] => [
    characters.filter((character) => used.has(character)).join(''),
    characters.filter((character) => !used.has(character)).join(''),
  ];
  return Object.fromEntries(
    [...bySyllable].map(([syllable, characters]) => [syllable, parted([...characters])]),
  );
}

/** Each traditional character whose simplified form is in the text, unless the text has both. */
export function simplifiedForms(text: string): SearchTables['simplified'] {
  const used = new Set(text);
  const forms = (['t', 'tw', 'hk'] as const).flatMap((from) => {
    const simplified = Converter({ from, to: 'cn' })(ALL_CHARACTERS.join('\n')).split('\n');
    return ALL_CHARACTERS.map((character, at) => [character, simplified[at]]).filter(
      ([character, form]) => !used.has(character) && used.has(form),
    );
  });
  return Object.fromEntries(forms);
}
