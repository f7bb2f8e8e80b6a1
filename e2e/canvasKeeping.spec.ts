import { readFile } from 'node:fs/promises';

import { Canvas } from './support/canvas';
import { expect, test } from './support/fixtures';
import { INKS, Picture } from './support/picture';

/** y = 0.5(x − 1)² − 2, with y = (x − 1)² − 4 pinned and y = −x − 3 beside it. */
async function drawThreeCurves(canvas) {
  await canvas.type({ k: '-4' });
  await canvas.button('Pin').tap();
  await canvas.type({ a: '0.5', k: '-2' });
  await canvas.tab('Compare');
  await canvas.button('Linear').tap();
  await canvas.tab('Sliders');
  await canvas.type({ k: '-1', b: '-3' });
  await canvas.button(/^y₁/).first().tap();
}

function expectThreeCurves(picture) {
  expect(picture.shareDrawn(INKS.curve, (x) => 0.5 * (x - 1) ** 2 - 2)).toBeGreaterThan(0.7);
  expect(picture.shareDrawn(INKS.ghost, (x) => (x - 1) ** 2 - 4)).toBeGreaterThan(0.6);
  expect(picture.shareDrawn(INKS.second, (x) => -x - 3)).toBeGreaterThan(0.7);
}

test('The ghost and the second curve are back after a relaunch', async ({ launch }) => {
  let canvas = await Canvas.on(await launch('/graph/quadratic-vertex'));
  await drawThreeCurves(canvas);
  await canvas.leaveStored();

  canvas = await Canvas.on(await launch('/graph/quadratic-vertex'));
  await expect(canvas.area).toHaveAccessibleName(/y₁ = 0.5\(x − 1\)² − 2; y₂ = −x − 3; y = \(x − 1\)² − 4/);
  await canvas.expectPicture(expectThreeCurves);
});

test('A double tap on Save image downloads one opaque PNG with the curves and the equation', async ({
  page,
}, info) => {
  const canvas = await Canvas.open(page, 'quadratic-vertex');
  await drawThreeCurves(canvas);
  const onScreen = await canvas.map();
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await canvas.button('Save image').dblclick();
  await expect(page.getByText('Image saved')).toBeVisible();
  await expect.poll(() => downloads.length).toBeGreaterThan(0);
  await downloads[0].saveAs(info.outputPath('graph.png'));

  expect(downloads[0].suggestedFilename()).toMatch(/^graph-quadratic-vertex-\d+\.png$/);
  // The picture is 400 by 600 points, and its band of three equations 95 high.
  const height = 505;
  const unit = Math.min(400, (height * onScreen.width) / onScreen.height) / 12;
  const picture = new Picture(await readFile(info.outputPath('graph.png')), {
    width: 400,
    height,
    spot: (x, y) => ({ x: 200 + x * unit, y: height / 2 - y * unit }),
    point: ({ x, y }) => ({ x: (x - 200) / unit, y: (height / 2 - y) / unit }),
  });
  expect(picture.png.width).toBeGreaterThanOrEqual(1080);
  expect(picture.png.data.every((byte, index) => index % 4 !== 3 || byte === 255)).toBe(true);
  expectThreeCurves(picture);
  // The first equation has its first slider's colour.
  expect(picture.spotsOf(INKS.coefficients, { top: height + 4, bottom: height + 32 }).length).toBeGreaterThan(
    5,
  );
  expect(downloads).toHaveLength(1);
});

test('An address’s values are read like typed ones, and a bad one is named', async ({ page }) => {
  await page.goto('/graph/sine?A=2&omega=3/2&phi=-π/3&k=x&width=200');
  await expect(page.getByText('The link’s k was not used. Not a number.')).toBeVisible();
  const canvas = await Canvas.on(page);
  await canvas.expectEquation('y = 2sin((3/2)x − π/3)');
  await canvas.expectView({ xMin: -100, xMax: 100 });
});

test('A point’s link is a scratch copy, which replaces nothing however it is changed', async ({ page }) => {
  const [OWN, LINKED] = ['y = 3(x − 1)² − 2', 'y = −(1/2)(x + 1)² + 3'];
  await page.goto('/graphs');
  const canvas = await Canvas.pick(page, 'quadratic-vertex');
  const back = async (address) => {
    await canvas.button('Back').tap();
    await expect(page).toHaveURL(address);
  };
  const followLink = async () => {
    await canvas.tab('Features');
    await canvas.features.getByRole('button', { name: /顶点式/ }).tap();
    await page.getByRole('button', { name: 'Try it on the graph' }).tap();
    await canvas.expectEquation(LINKED);
    await canvas.expectCurve((x) => 3 - (x + 1) ** 2 / 2);
  };
  const returnToList = async (ownShown) => {
    await back('/point/vertex-form');
    await back('/graph/quadratic-vertex');
    // The graph under the point is drawn again, as it was.
    await canvas.expectEquation(ownShown);
    await canvas.expectCurve((x) => 3 * (x - 1) ** 2 - 2);
    await back('/graphs');
    await Canvas.pick(page, 'quadratic-vertex');
  };
  await canvas.type({ a: '3' });

  await followLink();
  await canvas.tab('Table');
  await canvas.still();
  await expect(page).toHaveURL(/\?.*h=-1/);
  await returnToList(OWN);
  await canvas.expectEquation(OWN);

  await followLink();
  await canvas.button('Increase a').tap();
  await canvas.touch.drag({ x: 60, y: 420 }, { x: 30, y: 400 });
  await canvas.expectEquation('y = −0.4(x + 1)² + 3');
  await returnToList(OWN);
  await canvas.expectEquation(OWN);
});

test('A starred graph reopens as it was, as a scratch copy', async ({ page }) => {
  await page.goto('/');
  const openList = () => page.getByRole('button', { name: /Function Graphs/ }).tap();
  await openList();
  const canvas = await Canvas.pick(page, 'quadratic-vertex');
  const goHome = async () => {
    await canvas.button('Back').tap();
    await expect(page).toHaveURL(/\/(graphs|favourites)$/);
    await canvas.button('Back').tap();
    await expect(page).toHaveURL('/');
  };
  const openStarred = async () => {
    await goHome();
    await page.getByRole('button', { name: /^Favourites/ }).tap();
    await page.getByTestId('favourite-row').tap();
    await canvas.expectEquation('y₁ = 0.5(x − 1)² − 2');
  };
  const expectStored = async (equation) => {
    await goHome();
    await openList();
    await Canvas.pick(page, 'quadratic-vertex');
    await canvas.expectEquation(equation);
  };
  await drawThreeCurves(canvas);
  await canvas.still();
  await canvas.touch.drag({ x: 60, y: 420 }, { x: 30, y: 400 });
  await canvas.still();
  const { x, y, width } = await canvas.view();
  await canvas.star.tap();
  await expect(canvas.star).toBeChecked();
  await canvas.button('Reset view').tap();
  await expect(canvas.star).toBeChecked();
  await canvas.type({ h: '4' });
  await expect(canvas.star).not.toBeChecked();

  await openStarred();
  await expect(canvas.star).toBeChecked();
  await canvas.expectView({ x, y, width });
  await canvas.expectPicture(expectThreeCurves);
  await canvas.button('Decrease a').tap();
  await expectStored('y₁ = 0.5(x − 4)² − 2');
});
