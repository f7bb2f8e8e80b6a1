import { fixtureContent, fixtureFormula, fixtureMistake, fixturePoint } from '../testing/fixtureContent';
import { searchDocuments } from './documents';
import { excerptOf } from './excerpt';
import { normalise } from './normalise';
import { isTooLong } from './query';
import { scan } from './scan';
import { createSearch } from './search';

function searchIn(items, typed) {
  const content = fixtureContent({ points: [], formulas: [], mistakes: [], ...items });
  return createSearch(scan(searchDocuments(content)), content)(typed);
}
const finds = async (typed, definition) =>
  (await searchIn({ points: [fixturePoint('p', { definition })] }, typed)).hits.length === 1;
const orderOf = async (points, typed) =>
  (await searchIn({ points }, typed)).hits.map(({ id }) => id).join(' ');

test.each([
  ['ＳＩＮ３０°', 'sin30°'],
  ['10²', '10^2'],
  ['a⁻¹²', 'a^-12'],
  ['Δ△δ', 'δδδ'],
  ['x₁−x₂⩽3＊2', 'x1-x2≤3×2'],
  [' x 轴　 Vertex   form 2 1/3 ', 'x轴vertex form2 1/3'],
  ['二\u200b次', '二次'],
])('%s is normalised to %s', (text, normalised) => expect(normalise(text)).toBe(normalised));

test.each([
  ['次', '一元二次方程'],
  ['方程　二次', '一元二次方程'],
  ['b²-4ac', '$b^2-4ac$'],
  ['b^2 - 4ac', '$b^{2}-4ac$'],
  ['y=k/x', '$y=\\frac{k}{x}$'],
  ['\\frac{k}{x}', '$y=\\dfrac kx$'],
  ['sin30度', '$\\sin 30^\\circ$'],
  ['sqrt', '$\\sqrt3$'],
  ['sqrt(3)', '$\\sqrt{3}$'],
  ['根号3', '$\\sqrt{3}$'],
  ['2pi', '$2\\pi r$'],
  ['s=pir^2', '$S=\\pi r^2$'],
  ['npiR/180', '$\\frac{n\\pi R}{180}$'],
  ['1/x1=x2/x1x2', '$\\frac1{x_1}=\\frac{x_2}{x_1x_2}$'],
  ['x=-b/2a', '$x=-\\frac{b}{2a}$'],
  ['(4ac-b²)/4a', '$\\frac{4ac-b^2}{4a}$'],
  ['S=1/2ah', '$S=\\frac12ah$'],
  ['1/3πr²h', '$V=\\frac13\\pi r^2h$'],
  ['根号ab', '$\\sqrt{ab}$'],
  ['(-b±√b²-4ac)/2a', '$\\frac{-b\\pm\\sqrt{b^2-4ac}}{2a}$'],
  ['△>=0', '$\\Delta\\ge0$'],
  ['a!=0', '$a\\ne0$'],
  ['AB//CD', '$AB\\parallel CD$'],
  ['x_1', '$x_1$'],
  ['x轴', '$x$ 轴'],
  ['a2+b2=c2', '$a^2+b^2=c^2$'],
  ['b的平方-4ac', '$b^2-4ac$'],
  ['a方加b方等于c方', '$a^2+b^2=c^2$'],
  ['50%', '$50\\%$'],
  ['quadratic functions', '这一点在该章里'],
])('%s finds %s', async (typed, definition) => expect(await finds(typed, definition)).toBe(true));

test.each([
  ['dfrac', '$\\dfrac12$'],
  ['left', '$\\left(1\\right)$'],
  ['cases', '$\\begin{cases}1\\end{cases}$'],
  ['102', '$10^2$'],
  ['怎么求', '弧长'],
  ['方程 圆', '方程'],
  ['方程 OR 圆', '方程'],
  ['方%程', '方的程'],
  ['方_程', '方的程'],
  ['方*', '方程'],
  ['甲乙', '甲\n乙'],
  ['\\', '$\\pi$'],
  [' ', '方程'],
])('%s does not find %s', async (typed, definition) => expect(await finds(typed, definition)).toBe(false));

test('Hits go from the exact title down to scattered words, and otherwise keep the textbook’s order', async () => {
  const points = [
    fixturePoint('scattered', { definition: '先甲后乙' }),
    fixturePoint('example', { example: '甲乙' }),
    fixturePoint('definition', { definition: '甲乙' }),
    fixturePoint('later-definition', { definition: '甲乙' }),
    fixturePoint('in-alias', { aliases: ['甲乙丙'] }),
    fixturePoint('alias', { aliases: ['甲乙'] }),
    fixturePoint('in-title', { title: '甲乙丙' }),
    fixturePoint('title', { title: '甲乙' }),
  ];
  expect(await orderOf(points, '甲 乙')).toBe(
    'title in-title alias in-alias definition later-definition example scattered',
  );
});

test('A hit in the maths comes before an English word, and one inside an English word comes last', async () => {
  const points = [
    fixturePoint('inside', { englishTitle: 'Recognising' }),
    fixturePoint('inside-alias', { aliases: ['using tables'] }),
    fixturePoint('start', { englishTitle: 'Single terms' }),
    fixturePoint('word', { englishTitle: 'The sin key' }),
    fixturePoint('maths', { example: '$\\sin A$' }),
  ];
  expect(await orderOf(points, 'sin')).toBe('maths word start inside inside-alias');
});

test('Each type has its own limit of 50, counts what is cut, and lists a late title hit', async () => {
  const many = (make, fields) => Array.from({ length: 60 }, (_, i) => make(`i${i}`, fields));
  const points = [...many(fixturePoint, { definition: '甲' }), fixturePoint('last', { title: '甲' })];
  const { hits, totals } = await searchIn(
    { points, formulas: many(fixtureFormula, { conditions: '甲' }) },
    '甲',
  );
  expect(hits.map(({ type }) => type)).toEqual([...Array(50).fill('point'), ...Array(50).fill('formula')]);
  expect(hits[0].id).toBe('last');
  expect(totals).toEqual({ point: 61, formula: 60, mistake: 0 });
});

test('The limit of 100 counts characters, and not the spaces around them', async () => {
  expect([` ${'😀'.repeat(100)} `, '甲'.repeat(101)].map(isTooLong)).toEqual([false, true]);
  expect(await finds('甲'.repeat(101), '甲'.repeat(200))).toBe(false);
});

describe('An excerpt', () => {
  async function excerpt(content, typed) {
    const { hits, marks } = await searchIn(content, typed);
    return Object.values(excerptOf(hits[0].prose, marks)).map((stretches) =>
      stretches.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(''),
    );
  }
  const ofPoint = (fields, typed) =>
    excerpt({ points: [fixturePoint('p', { title: '题目', ...fields })] }, typed);

  test('marks the match in the content’s own spelling', async () => {
    expect((await ofPoint({ definition: '… 取 $10^{12}$ 和 $b^2-4ac$' }, 'Ｂ^2-4'))[1]).toBe(
      '… 取 10¹² 和 [b²−4]ac',
    );
    expect((await ofPoint({ definition: '在 $x$ 轴上，$x=\\pi$' }, 'x轴 pi'))[1]).toBe('在 [x 轴]上，x=[π]');
  });

  test('marks a spaced formula as a whole', async () => {
    expect((await ofPoint({ definition: '$y=x$ 中的 $x$' }, 'y = x'))[1]).toBe('[y=x] 中的 x');
  });

  test('shows the definition when the title matches, and else the line that does', async () => {
    expect(await ofPoint({ definition: '定义', example: '题目' }, '题')).toEqual(['[题]目', '定义']);
    expect(await ofPoint({ example: '例子' }, '例')).toEqual(['题目', '[例]子']);
  });

  test('shows the one alias that matches, and then the definition', async () => {
    const fields = { definition: '定义', aliases: ['两根之和', '韦达定理'], englishTitle: 'Vieta' };
    expect((await ofPoint(fields, '韦达'))[1]).toBe('[韦达]定理 · 定义');
    expect((await ofPoint(fields, 'vieta'))[1]).toBe('[Vieta] · 定义');
  });

  test('leaves out a table, whose cells are still found', async () => {
    const definition = '$\\begin{array}{c|c}a&17\\\\\\hline b&29\\end{array}$\n表后的话';
    expect((await ofPoint({ definition }, '29'))[1]).toBe('表后的话');
  });

  test('starts shortly before a late match, and marks both cuts', async () => {
    const [, snippet] = await ofPoint({ definition: `${'很'.repeat(80)}靶子${'长'.repeat(80)}` }, '靶子');
    expect(snippet).toMatch(/^…很{5,15}\[靶子\]长{40,60}…$/);
  });

  test('says so when it quotes wrong working', async () => {
    const mistakes = [fixtureMistake('m', { wrongWork: `第一步\n${'很'.repeat(40)}得 $-3^2=9$` })];
    expect((await excerpt({ mistakes }, '-3²=9'))[1]).toMatch(/^错解：…很+得 \[−3²=9\]$/);
  });
});
