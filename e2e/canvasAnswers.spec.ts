import { Canvas } from './support/canvas';
import { expect, test } from './support/fixtures';

async function open(page, entries) {
  await page.goto(`/graph?q=${encodeURIComponent(entries)}`);
  return Canvas.on(page);
}

const linesIn = (tab) => tab.getByRole('img').evaluateAll((lines) => lines.map((line) => line.ariaLabel));
const expectLines = (tab, ...lines) => expect.poll(() => linesIn(tab)).toEqual(expect.arrayContaining(lines));

async function give(canvas, button, number) {
  await canvas.button(button).tap();
  await canvas.page.getByRole('textbox').fill(number);
  await canvas.page.keyboard.press('Enter');
  await expect(canvas.page.getByRole('dialog')).toHaveCount(0);
}

// prettier-ignore
const PROBLEMS = [
  ['S=x(30−2x)(9≤x≤14)', 'Features', 'maximum 108 at x = 9', 'minimum 28 at x = 14'],
  ['w=−20x²+100x+6000(1≤x≤20，x为整数)', 'Features', 'maximum 6120 at x = 2 or x = 3'],
  ['y=−(√3/3)x+√3', 'Features', '(3, 0)', '(0, √3) ≈ (0, 1.73)'],
  ['y=x²−2mx+m²−1;m=3', 'Features', '(3, −1)', 'abc < 0'],
  ['y=20x(x≥0);y=10x+150(x≥0);y=600(x≥0)', 'Compare', 'meet at (15, 300)', 'y₂ for 15 < x < 45'],
  ['y=8(0<x≤3)，1.5x+3.5(x>3);y=2.2x', 'Compare', 'meet at (5, 11)'],
  ['y=x²−2x−3;A(3,0);B(0,−3);C(1,−4);△ABC', 'Compare', 'S△ABC = 3', 'right-angled at B'],
];

test('Each kind of printed problem has its answer in a tab', async ({ page }) => {
  for (const [entries, tab, ...lines] of PROBLEMS) {
    const canvas = await open(page, entries);
    await canvas.tab(tab);
    await expectLines(tab === 'Features' ? canvas.features : canvas.comparison, ...lines);
  }
});

test('A moving point, a triangle, a shift and a given height are reached by taps', async ({ page }) => {
  const canvas = await open(page, 'y=−x²+2x+3');
  const tap = async (...names) => {
    for (const name of names) await canvas.button(name).tap();
  };

  await tap('Add to the graph', 'Moving point', 'Add to the graph', 'Points, length, area');
  await tap('P(2, 3)', '(3, 0)', '(0, 3)', 'Measure the triangle');
  await expectLines(canvas.comparison, 'S△PAB = 3', 'with P between A and B, greatest 27/8 at P(3/2, 15/4)');
  await give(canvas, 'Find P for a given area', '6');
  await expectLines(page.getByTestId('graph-answer'), 'P(−1, 0)', 'P(4, −5)');
  await tap('P');
  await give(canvas, 'Set x', '3/2');
  await expectLines(canvas.comparison, 'S△PAB = 27/8');
  await tap('Remove');
  await expect(canvas.button('△PAB')).toHaveCount(0);
  await tap('Undo');
  await expectLines(canvas.comparison, 'S△PAB = 27/8');

  await canvas.tab('Features');
  await tap('y', 'Shift or reflect');
  await give(canvas, 'Left', '2');
  await give(canvas, 'Up', '3');
  await canvas.expectEquation('y = −x² − 2x + 6');
  await expectLines(canvas.features, 'y = −x² + 2x + 3 moved left 2, up 3');
  await tap('a + b + c > 0');
  await expectLines(canvas.features, 'at x = 1, y = a + b + c = 3');

  await canvas.tab('Table');
  await give(canvas, 'Given y', '3');
  await expectLines(page.getByTestId('graph-answer'), 'x = −3 or x = 1');
});

test('A letter is found from a given minimum, and a time from a given gap', async ({ page }) => {
  const parabola = await open(page, 'y=x²−2mx+m²−1(1≤x≤3)');
  await parabola.tab('Features');
  await give(parabola, 'Find m for a given minimum or maximum', '3');
  await expectLines(page.getByTestId('graph-answer'), 'minimum 3 for m = −1 or m = 5');

  const journeys = await open(page, 's=60t;s=100t−150');
  await journeys.tab('Compare');
  await give(journeys, 'Find t for a given gap', '40');
  await expectLines(page.getByTestId('graph-answer'), 's₁ − s₂ = 40 for t = 11/4');
});
