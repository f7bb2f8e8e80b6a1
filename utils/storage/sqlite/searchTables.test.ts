import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { searchDocuments } from '../../search/documents';
import { excerptOf } from '../../search/excerpt';
import { fixtureContent, fixturePoint } from '../../testing/fixtureContent';
import { bundleReader } from '../bundleReader';
import { nodeConnection } from '../testing/nodeConnection';
import { openSqliteRepository } from './sqliteRepository';

const shipped = JSON.parse(readFileSync(join(__dirname, '../../../assets/content.json'), 'utf8'));
const documents = searchDocuments(shipped);

/** As the web's SQLite, which has no FTS5. */
function withoutFts5(db) {
  return { ...db, all: (sql, values) => db.all(sql.replace('ENABLE_FTS5', 'ENABLE_NOTHING'), values) };
}

async function imported(db, bundle) {
  const repository = await openSqliteRepository(db);
  await repository.importContent(bundle);
  return repository;
}

let phone, web;
beforeAll(async () => {
  phone = await imported(nodeConnection(), shipped);
  web = await imported(withoutFts5(nodeConnection()), shipped);
});

async function agreed(typed) {
  const findings = await phone.search(typed);
  const listed = ({ hits, ...rest }) =>
    JSON.stringify([rest, hits.map(({ type, id, prose }) => `${type} ${id} ${prose.length}`)]);
  expect(listed(await web.search(typed))).toBe(listed(findings));
  expect(listed(await bundleReader(shipped).search(typed))).toBe(listed(findings));
  return findings;
}

const agreedHits = async (typed) => (await agreed(typed)).hits;

const substring = fc
  .tuple(fc.nat(documents.length - 1), fc.nat(), fc.integer({ min: 1, max: 12 }))
  .map(([index, start, length]) => {
    const { id, prose } = documents[index];
    return { id, text: prose.slice(start % prose.length).slice(0, length) };
  });

test('FTS5 and the scans agree on any piece of the content, and find its item unless the group is full', async () => {
  await fc.assert(
    fc.asyncProperty(substring, async ({ id, text }) => {
      // Half a power is no word.
      fc.pre(/[\u4e00-\u9fff]|[a-z]/i.test(text) && !/[⁰-ⁿ¹²³ᵐ]/.test(text));
      const { hits, marks } = await agreed(text);
      expect(hits.length >= 50 || hits.some((hit) => hit.id === id)).toBe(true);
      const { title, snippet } = excerptOf(
        documents.find((document) => document.id === id && document.prose.includes(text)).prose,
        marks,
      );
      expect([...title, ...snippet].some(({ isMatch }) => isMatch)).toBe(true);
    }),
    { numRuns: 150 },
  );
});

test('FTS5 and the scans agree on junk, and none throws', async () => {
  const junk = fc.oneof(
    fc.constantFrom(
      ...'" \' % _ * ^ ( ) - + : ; \\ { } $ ? AND OR NOT NEAR tokens: ｘ ２ （ ² 😀 \0 \ud83d pi sqrt \\frac'.split(
        ' ',
      ),
    ),
    fc.constantFrom(' ', '　', '\n'),
    fc.string({ unit: 'binary', maxLength: 2 }),
    substring.map(({ text }) => text.slice(0, 2)),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(junk, { maxLength: 5 }),
      async (parts) => void (await agreedHits(parts.join(''))),
    ),
    { numRuns: 200 },
  );
});

test('The longest queries stay within SQLite’s limits', async () => {
  const fiftyWords = Array.from({ length: 50 }, (_, i) => String.fromCodePoint(0x4e00 + i)).join(' ');
  for (const typed of [fiftyWords, 'ﷺ'.repeat(100), '{'.repeat(100)])
    expect(await agreedHits(typed)).toEqual([]);
});

test('No text that a row can show has LaTeX in it', () => {
  expect(documents.filter(({ prose }) => /[\\$]|[\^_]\{/.test(prose)).map(({ id }) => id)).toEqual([]);
});

// prettier-ignore
const TOPICS = {
  '根与系数的关系': ['韦达定理', 'vieta'],
  '判别式': ['判別式', 'delta', 'b²-4ac', 'b^2 - 4ac', 'Discriminant'],
  '勾股定理': ['a²+b²=c²', '勾三股四弦五', 'pythagorean', 'ggdl', '勾古定理怎么用？'],
  '完全平方公式': ['（ａ＋ｂ）²'],
  '因式分解': ['分解因式', '十字相乘'],
  '平方根': ['根号', 'sqrt'],
  '科学记数法': ['科学计数法'],
  '一元一次不等式组': ['大小小大中间找'],
  '一次函数': ['y=kx+b', 'y = kx + b'],
  '反比例函数': ['ｙ＝ｋ／ｘ'],
  '二次函数的图象和性质': ['左加右减'],
  '锐角三角函数': ['ｓｉｎ３０°', 'sin30', 'tan 45'],
  '最短路径': ['将军饮马'],
  '角的平分线': ['角平分线'],
  '三角形全等的判定': ['ＨＬ', 'sas'],
  '相似三角形': ['∽'],
  '全面调查': ['普查'],
  '树状图': ['树形图'],
};

test.each(Object.entries(TOPICS).flatMap(([topic, queries]) => queries.map((typed) => [typed, topic])))(
  'Typing %s puts %s in the first four rows of a group',
  async (typed, topic) => {
    const hits = await agreedHits(typed);
    const first = ['point', 'formula', 'mistake'].flatMap((type) =>
      hits.filter((hit) => hit.type === type).slice(0, 4),
    );
    expect(first.some(({ prose }) => prose.includes(topic))).toBe(true);
  },
);

test.each(['dfrac', 'gathered', 'hline'])('The layout command %s finds nothing', async (typed) => {
  expect(await agreedHits(typed)).toEqual([]);
});

test.each([
  ['FTS5', (db) => db, 1],
  ['the scan', withoutFts5, 0],
])('After an update, %s finds the new content and none of the old', async (_, build, indexes) => {
  const db = nodeConnection();
  const titled = (title) => fixtureContent({ points: [fixturePoint('p1', { title })] });
  const repository = await imported(build(db), titled('甲'));
  const counts = () =>
    Promise.all(['甲', '乙'].map(async (typed) => (await repository.search(typed)).hits.length));
  expect(await counts()).toEqual([1, 0]);
  await repository.importContent(titled('乙'));
  expect(await counts()).toEqual([0, 1]);
  expect(db.raw.prepare("SELECT sql FROM sqlite_schema WHERE sql LIKE '%USING fts5%'").all()).toHaveLength(
    indexes,
  );
});
