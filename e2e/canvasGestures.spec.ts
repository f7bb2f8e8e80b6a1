import { Canvas, middleOf } from './support/canvas';
import { expect, test } from './support/fixtures';
import { INKS } from './support/picture';

const expectTraced = (canvas, point) =>
  expect.poll(() => canvas.area.getAttribute('aria-label')).toContain(`Traced point ${point}`);

function expectNear(spot, wanted, points) {
  expect(Math.hypot(spot.x - wanted.x, spot.y - wanted.y)).toBeLessThan(points);
}

test('A drag keeps the paper under the finger, and a double-tap or the button resets the view', async ({
  page,
}) => {
  const canvas = await Canvas.open(page, 'linear');
  const [from, to] = [
    { x: 80, y: 200 },
    { x: 250, y: 120 },
  ];
  const held = (await canvas.map()).point(from);
  await canvas.touch.drag(from, to);
  expectNear((await canvas.map()).spot(held.x, held.y), to, 1);
  await canvas.expectCurve((x) => x);

  await canvas.touch.tap(from, 2);
  await canvas.expectView({ x: 0, y: 0, width: 12 });

  await canvas.touch.pinch(from, 40, 150);
  await expect.poll(async () => (await canvas.view()).width).toBeLessThan(9);
  await canvas.button('Reset view').tap();
  await canvas.expectView({ x: 0, y: 0, width: 12 });
});

test('A pinch zooms about the fingers, and nothing jumps when one lifts or lands', async ({ page }) => {
  const canvas = await Canvas.open(page, 'linear');
  const { touch } = canvas;
  const centre = { x: 130, y: 200 };
  const held = (await canvas.map()).point(centre);
  const expectHeldAt = async (spot) => expectNear((await canvas.map()).spot(held.x, held.y), spot, 10);

  await touch.down({ x: 90, y: 200 }, 0);
  await touch.down({ x: 170, y: 200 }, 1);
  await touch.glide({ 0: { x: 10, y: 200 }, 1: { x: 250, y: 200 } }, 20);
  await touch.up(0);
  await touch.glide({ 1: { x: 250, y: 240 } });
  await touch.down({ x: 60, y: 400 }, 0);
  await touch.glide({ 0: { x: 80, y: 400 }, 1: { x: 270, y: 240 } }, 10);
  await touch.up(1);
  await touch.glide({ 0: { x: 90, y: 400 } });
  await touch.up();

  await expectHeldAt({ x: 160, y: 240 });
  // The fingers tripled their gap. Its first 45 points or so go to recognising the pinch.
  const { width } = await canvas.view();
  expect(width).toBeGreaterThan(3.9);
  expect(width).toBeLessThan(7.2);
  await canvas.expectCurve((x) => x);
});

test('The wheel zooms about the pointer, within widths of 0.5 and 200', async ({ page }) => {
  const canvas = await Canvas.open(page, 'quadratic-general');
  const pointer = (await canvas.map()).spot(3, 0);
  await page.mouse.move(pointer.x, pointer.y);
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await canvas.view()).width).toBeLessThan(9);
  expectNear((await canvas.map()).spot(3, 0), pointer, 2);
  await page.mouse.wheel(0, -5000);
  await canvas.expectView({ width: 0.5 });
  await page.mouse.wheel(0, 9000);
  await canvas.expectView({ width: 200 });
});

for (const [handle, presetId, from, to, equation, f] of [
  ['vertex', 'quadratic-vertex', [1, -2], [-2, 1], 'y = (x + 2)² + 1', (x) => (x + 2) ** 2 + 1],
  ['vertex', 'quadratic-general', [1, -4], [2, -1], 'y = x² − 4x + 3', (x) => x * x - 4 * x + 3],
  ['y-intercept', 'linear', [0, 0], [1, 3], 'y = x + 3', (x) => x + 3],
]) {
  test(`Dragging the ${handle} of ${presetId} moves the curve and the sliders, and not the view`, async ({
    page,
  }) => {
    const canvas = await Canvas.open(page, presetId);
    const { spot } = await canvas.map();
    await canvas.touch.drag(spot(...from), spot(...to));
    await canvas.expectEquation(equation);
    const [key, value] = presetId === 'quadratic-vertex' ? ['k', 1] : [presetId === 'linear' ? 'b' : 'c', 3];
    expect(await canvas.valueOf(key)).toBe(value);
    await canvas.expectCurve(f);
    await canvas.expectView({ x: 0, y: 0, width: 12 });
  });
}

test('The table centres on the vertex, and a held finger traces the curve, snapping to whole x and key points', async ({
  page,
}) => {
  const canvas = await Canvas.open(page, 'quadratic-general?a=1&b=-2&c=-1');
  await canvas.tab('Table');
  const columns = page.getByTestId('graph-table').getByRole('img', { name: /^x = / });
  await expect(columns.nth(((await columns.count()) - 1) / 2)).toHaveAccessibleName('x = 1, y = −2');
  await canvas.expectPicture((picture) => {
    // A dot is wider than the curve.
    const { x, y } = picture.map.spot(3, 2);
    expect([-2.5, 2.5].map((offset) => picture.is(INKS.curve, { x: x + offset, y }))).toEqual([true, true]);
  });

  const { spot } = await canvas.map();
  for (const [x, point] of [
    [3.1, '(3, 2)'],
    [2.45, '(1 + √2, 0)'],
    [-1.5, '(−1.5, 4.25)'],
  ]) {
    await canvas.hold(spot(-1, 2));
    await canvas.touch.glide({ 0: spot(x, 3) }, 4);
    await canvas.touch.up();
    await expectTraced(canvas, point);
  }
  await canvas.expectPicture((picture) => expect(picture.marks(INKS.coefficients, -1.5, 4.25)).toBe(true));
  await canvas.expectView({ x: 0, y: 0, width: 12 });
});

test('The sheet drags down to a strip and back, and the view stays centred above it', async ({ page }) => {
  const canvas = await Canvas.open(page, 'sine');
  const openTop = (await canvas.map()).height;
  const pullSheet = async (distance) => {
    const bar = middleOf(await canvas.grabBar.boundingBox());
    await canvas.touch.drag(bar, { x: bar.x, y: bar.y + distance });
    await canvas.still();
  };

  await pullSheet(240);
  await expect(canvas.slider('A')).toBeHidden();
  expect((await canvas.map()).height).toBeGreaterThan(760);
  await canvas.expectCurve(Math.sin);

  await pullSheet(-240);
  await expect(canvas.slider('k')).toBeInViewport();
  expect((await canvas.map()).height).toBeCloseTo(openTop, 0);
  await canvas.expectCurve(Math.sin);

  await canvas.button('Hide the panel').tap();
  await expect(canvas.slider('A')).toBeHidden();
  // Focus reaches a control that is still below the screen, and must not scroll the page.
  await canvas.tab('Sliders');
  await canvas.slider('k').focus();
  await canvas.still();
  expect((await canvas.area.boundingBox()).y).toBe(0);
});

test('Fit brings a far vertex and both roots into view', async ({ page }) => {
  const canvas = await Canvas.open(page, 'quadratic-vertex?a=-1&h=30&k=25&width=12');
  await canvas.tab('Features');
  await canvas.still();
  await canvas.button('Fit').tap();
  await expect.poll(async () => (await canvas.view()).x).toBeGreaterThan(10);
  await canvas.expectPicture((picture) => {
    expect(picture.marks(INKS.vertex, 30, 25)).toBe(true);
    expect([25, 35].map((x) => picture.marks(INKS.point, x, 0))).toEqual([true, true]);
  });
});

test('An idle canvas draws no frames', async ({ page }) => {
  await page.addInitScript(() => {
    window.calls = 0;
    const count = (owner, name) => {
      const original = owner[name];
      owner[name] = function (...values) {
        window.calls++;
        return original.apply(this, values);
      };
    };
    count(window, 'requestAnimationFrame');
    for (const name of ['clear', 'drawArrays', 'drawElements']) count(WebGL2RenderingContext.prototype, name);
  });
  const callsInASecond = () =>
    page.evaluate(async () => {
      window.calls = 0;
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return window.calls;
    });
  const canvas = await Canvas.open(page, 'tangent');
  await canvas.button('Play A').tap();
  await expect.poll(callsInASecond).toBeGreaterThan(0);
  await canvas.button('Pause A').tap();
  await canvas.touch.drag({ x: 100, y: 300 }, { x: 200, y: 350 });
  await expect.poll(callsInASecond).toBe(0);
});
