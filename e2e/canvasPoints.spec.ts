import { Canvas } from './support/canvas';
import { expect, test } from './support/fixtures';
import { INKS } from './support/picture';

async function openTyped(page, entries) {
  await page.goto(`/graph?q=${encodeURIComponent(entries)}`);
  return Canvas.on(page);
}

test('Taps name two dots, and a point dragged along the parabola finds the greatest area', async ({
  page,
}) => {
  const canvas = await openTyped(page, 'y=-x²+2x+3');
  for (const [name, x, y] of [
    ['A', 3, 0],
    ['B', 0, 3],
  ]) {
    await canvas.touch.tap((await canvas.map()).spot(x, y));
    await expect(canvas.area).toHaveAccessibleName(new RegExp(`${name}\\(${x}, ${y}\\)`));
  }
  for (const name of ['Add to the graph', 'Moving point', 'Add to the graph', 'Points, length, area'])
    await canvas.button(name).tap();
  const start = /P\((\S+), (\S+)\)\./
    .exec(await canvas.area.getAttribute('aria-label'))
    .slice(1)
    .map(Number);
  for (const name of [/^P\(/, /^A\(/, /^B\(/, 'Measure the triangle']) await canvas.button(name).last().tap();

  const { spot } = await canvas.map();
  await canvas.touch.down(spot(...start));
  await canvas.touch.glide({ 0: spot(1.52, 2) }, 6);
  // The finger is still down.
  await expect(canvas.comparison.getByRole('img', { name: 'S△PAB = 27/8' })).toBeVisible();
  await canvas.touch.up();
  await canvas.expectPicture((picture) => expect(picture.marks(INKS.vertex, 1.5, 3.75)).toBe(true));
  await canvas.button('Undo').tap();
  await expect(canvas.area).toHaveAccessibleName(new RegExp(`P\\(${start.join(', ')}\\)`));
});

test('A profit opens on its arch with its own y scale, which the handle changes and 1 : 1 ends', async ({
  page,
}) => {
  const canvas = await openTyped(page, 'w=(x-40)(900-10x)(45≤x≤60)');
  await canvas.expectPicture((picture) =>
    expect([picture.marks(INKS.vertex, 60, 6000), picture.marks(INKS.vertex, 45, 2250)]).toEqual([
      true,
      true,
    ]),
  );
  const before = await canvas.view();
  const tip = { x: (await canvas.map()).spot(0, 0).x, y: 12 };
  await canvas.touch.drag(tip, { x: tip.x, y: 142 });
  await canvas.expectView({ xMin: before.xMin, xMax: before.xMax });
  const heightOf = ({ yMin, yMax }) => yMax - yMin;
  await expect.poll(async () => heightOf(await canvas.view()) / heightOf(before)).toBeCloseTo(Math.E, 1);

  await canvas.button('1 : 1').tap();
  await canvas.button('Show key points').tap();
  await expect(canvas.button('1 : 1')).toBeVisible();
});
