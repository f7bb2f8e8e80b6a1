import { pinyin } from 'pinyin-pro';

import { firstTitles, shipped } from './testing/shippedSearch';

const titles = [
  ...shipped.points.map(({ title }) => ['point', title]),
  ...shipped.formulas.map(({ name }) => ['formula', name]),
  ...shipped.mistakes.map(({ title }) => ['mistake', title]),
];

const soundsOf = (text, options = {}) =>
  pinyin(text, { toneType: 'none', type: 'array', v: true, ...options });

/** Everyday characters by their sound. */
const homophones = new Map();
for (const character of new Set(JSON.stringify(shipped.mistakes).match(/[\u4e00-\u9fff]/g))) {
  const [sound] = soundsOf(character);
  homophones.set(sound, [...(homophones.get(sound) ?? []), character]);
}

function withHomophone(title, seed) {
  const slips = soundsOf(title).flatMap((sound, at) =>
    (homophones.get(sound) ?? [])
      .filter((other) => other !== title[at])
      .map((other) => title.slice(0, at) + other + title.slice(at + 1)),
  );
  return slips[(seed * 7919) % slips.length];
}

const QUESTIONS = ['什么是#', '#怎么做？', '#是什么意思', '请问#有哪些呢', '#不会'];

// prettier-ignore
test.each([
  ['without 的', (title) => title.includes('的') && title.replaceAll('的', '')],
  ['with 公式 added', (title) => `${title}公式`],
  ['as a question', (title, seed) => QUESTIONS[seed % QUESTIONS.length].replace('#', title)],
  ['in pinyin', (title) => soundsOf(title).join('')],
  ['as initials', (title) => /^[\u4e00-\u9fff]{3,}$/.test(title) && soundsOf(title, { pattern: 'first' }).join('')],
  ['with one homophone', withHomophone],
])('At least 95%% of the titles, typed %s, are among the first three of their group', async (_, typedAs) => {
  const asked = titles.map(([type, title], at) => ({ type, title, typed: typedAs(title, at) })).filter(({ typed }) => typed);
  const missed = [];
  for (const { type, title, typed } of asked) if (!(await firstTitles(typed))[type].includes(title)) missed.push(typed);
  expect(asked.length).toBeGreaterThan(300);
  expect(missed.slice(Math.floor(0.05 * asked.length))).toEqual([]);
});

test('Every title, typed as it stands, comes first in its group', async () => {
  for (const [type, title] of titles) expect((await firstTitles(title))[type][0]).toBe(title);
});
