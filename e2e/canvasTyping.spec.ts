import { Canvas } from './support/canvas';
import { expect, test } from './support/fixtures';

const KEY_NAMES = { '⌫': 'Delete', '›': 'Move right', range: '+ Range' };
const field = (page) => page.getByRole('textbox', { name: 'Equation' });

async function press(canvas, keys) {
  for (const key of keys.split(' ')) await canvas.button(KEY_NAMES[key] ?? key).tap();
}

async function start(page, card) {
  await page.goto('/graphs');
  await page.getByRole('button', { name: card }).tap();
  return Canvas.on(page);
}

test('On a small phone, a profit and its range are typed on the keypad, and the greatest profit is read', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const canvas = await start(page, /^Type an equation/);
  await expect(canvas.button('OK')).toBeInViewport({ ratio: 1 });
  await press(canvas, 'abc w = ( x − 4 0 ) ( 9 0 0 − 1 0 x');
  await expect(page.getByTestId('entry-note').getByRole('img')).toHaveAccessibleName(
    'w = −10x² + 1300x − 36000',
  );
  await press(canvas, 'range 4 5 › 6 0 OK');
  await canvas.tab('Features');
  await expect(canvas.features.getByLabel('maximum 6000 at x = 60')).toBeVisible();
});

test('A range that is added to an equation without x is that of its own letter', async ({ page }) => {
  const canvas = await start(page, /^Type an equation/);
  await field(page).fill('S=a(10−a)');
  await press(canvas, 'range 1 › 9 OK');
  await canvas.tab('Features');
  await expect(canvas.features.getByLabel('maximum 25 at a = 5')).toBeVisible();
});

test('A keyboard and a tap share the caret, and text outlives a refusal and a Cancel', async ({ page }) => {
  const canvas = await Canvas.open(page, 'linear');
  await canvas.equation.tap();
  await field(page).fill('y=2(x+1');
  await field(page).press('Enter');
  await expect(page.getByRole('alert')).toHaveText('A bracket is not closed');
  await press(canvas, 'Cancel');
  await canvas.equation.tap();
  await page.getByRole('button', { name: 'Bring back y=2(x+1' }).tap();
  await page.keyboard.type(')');
  await field(page).tap({ position: { x: 1, y: 20 } });
  await press(canvas, '4');
  await expect(field(page)).toHaveValue('4y=2(x+1)');
  await page.keyboard.press('Enter');
  await expect(canvas.equation).toHaveAccessibleName('y = (1/2)x + 1/2');
});

test('A line is found through two points, with working that Undo takes away', async ({ page }) => {
  const canvas = await start(page, /^Through given points/);
  await page.getByRole('button', { name: /^y = kx \+ b/ }).tap();
  await press(canvas, '− 2 , 2 › 0 , 1 OK Solve…');
  await expect(canvas.equation).toHaveAccessibleName('y = −(1/2)x + 1');
  const step = page.getByRole('img', { name: '−2k + b = 2' });
  await expect(step).toBeVisible();
  await press(canvas, 'Undo');
  await expect(step).toBeHidden();
});
