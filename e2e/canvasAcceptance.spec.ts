import { Canvas } from './support/canvas';
import { expect, test } from './support/fixtures';
import { INKS } from './support/picture';

test('Acceptance check 2: dragging k to 2 steepens the line all the way, and the equation reads y = 2x', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: /Function Graphs/ }).tap();
  const canvas = await Canvas.pick(page, 'linear');
  await canvas.expectEquation('y = x');
  await canvas.expectCurve((x) => x);

  await canvas.touch.down(await canvas.spotOnTrack('k', 1));
  let slope = 1;
  for (const target of [1.45, 1.65, 2]) {
    await canvas.touch.glide({ 0: await canvas.spotOnTrack('k', target) }, 3);
    await canvas.frames();
    await expect.poll(() => canvas.valueOf('k')).toBeGreaterThan(slope);
    slope = await canvas.valueOf('k');
    // The finger is still down.
    await canvas.expectEquation(`y = ${slope}x`);
    await canvas.expectCurve((x) => slope * x);
  }
  await canvas.touch.up();
  await canvas.expectEquation('y = 2x');
  await expect(canvas.value('k')).toHaveText('2');
});

test('Acceptance check 3: a skips 0 with a hint, and the parabola flips about the same vertex', async ({
  page,
}) => {
  const canvas = await Canvas.open(page, 'quadratic-vertex');
  const expectParabola = (a) =>
    canvas.expectPicture((picture) => {
      picture.expectCurve((x) => a * (x - 1) ** 2 - 2);
      expect(picture.marks(INKS.vertex, 1, -2)).toBe(true);
    });
  await expectParabola(1);
  const shown = await canvas.recordTexts('[data-testid="value-a"], [data-testid="moving-a"], [role="alert"]');

  await canvas.touch.down(await canvas.spotOnTrack('a', 1));
  await canvas.touch.glide({ 0: await canvas.spotOnTrack('a', 0) }, 12);
  await expect(canvas.movingValue('a')).toHaveValue('−0.1');
  await canvas.touch.glide({ 0: await canvas.spotOnTrack('a', -1) }, 12);
  await canvas.touch.up();

  await canvas.expectEquation('y = −(x − 1)² − 2');
  await expectParabola(-1);
  expect(await shown()).toContain('a cannot be 0');
  expect(await shown()).toContain('−0.1');
  expect((await shown()).filter((text) => /^−?0(\.0*)?$/.test(text))).toEqual([]);
});

test('Acceptance check 4: with x = 0 panned to the centre, 2/x has two branches and none crosses the y-axis', async ({
  page,
}) => {
  const canvas = await Canvas.open(page, 'inverse');
  await canvas.expectEquation('y = 2/x');
  await canvas.touch.drag({ x: 100, y: 300 }, { x: 220, y: 340 });
  await expect.poll(async () => (await canvas.view()).x).toBeLessThan(-3);
  await canvas.expectCurve((x) => 2 / x);

  await canvas.touch.drag({ x: 220, y: 300 }, { x: 100, y: 300 });
  await canvas.expectView({ x: 0 });
  await canvas.expectPicture((picture) => {
    picture.expectCurve((x) => 2 / x);
    const points = picture.spotsOf(INKS.curve).map(picture.map.point);
    expect(points.filter(({ x, y }) => x > 0 && y > 0).length).toBeGreaterThan(300);
    expect(points.filter(({ x, y }) => x < 0 && y < 0).length).toBeGreaterThan(300);
    expect(points.filter(({ x, y }) => x * y <= 0 || Math.abs(x) < 0.1)).toEqual([]);
  });
});

test.describe(() => {
  // Branches are 6 points apart here.
  test.use({ deviceScaleFactor: 2 });

  test('Acceptance check 5: the tangent zooms out to a width of 200 and no further, with no line at an asymptote', async ({
    page,
  }) => {
    const canvas = await Canvas.open(page, 'tangent');
    const centre = (await canvas.map()).spot(0, 0);
    for (let pinches = 0; pinches < 3; pinches++) await canvas.touch.pinch(centre, 240, 30, 6);
    await canvas.expectView({ width: 200 });
    await canvas.touch.pinch(centre, 240, 30, 6);
    await canvas.still();
    await canvas.expectView({ width: 200 });

    await canvas.expectPicture((picture) => {
      // Just above the x-axis a branch is near nπ, and a connecting line would be halfway between two.
      const inked = (x) => {
        const [red, green, blue] = picture.colourAt(picture.map.spot(x, 0.35));
        return Math.max(blue, green) - red > 40;
      };
      const turns = Array.from({ length: 50 }, (_, index) => (index - 26) * Math.PI)
        // Labels lie near the origin.
        .filter((x) => Math.abs(x) > 25);
      expect(turns.filter((x) => !inked(x + Math.atan(0.35)))).toEqual([]);
      expect(turns.filter((x) => inked(x + Math.PI / 2))).toEqual([]);
    });
  });
});

test('Acceptance check 12: a relaunch restores the parameters and the view', async ({ launch }) => {
  let canvas = await Canvas.pick(await launch('/graphs'), 'quadratic-vertex');
  await canvas.slide('h', -3);
  await canvas.type({ a: '-1/3', k: '2.5' });
  await canvas.touch.drag({ x: 100, y: 450 }, { x: 160, y: 400 });
  await canvas.touch.pinch({ x: 180, y: 420 }, 220, 100);
  await canvas.expectEquation('y = −(1/3)(x + 3)² + 2.5');
  await canvas.still();
  const view = await canvas.view();
  expect(view.width).toBeGreaterThan(14);
  expect(view.x).toBeLessThan(-1);
  await canvas.leaveStored();

  canvas = await Canvas.pick(await launch('/graphs'), 'quadratic-vertex');
  await canvas.expectEquation('y = −(1/3)(x + 3)² + 2.5');
  await expect(canvas.value('a')).toHaveText('−1/3');
  await canvas.expectView(view);
  await canvas.expectCurve((x) => -((x + 3) ** 2) / 3 + 2.5);
});
