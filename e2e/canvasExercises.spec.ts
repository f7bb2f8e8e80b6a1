import { COMPARE_EXERCISES, GRAPH_EXERCISES, RELATIONS } from '../utils/maths/testing/exercises';
import { withoutDecimals } from '../utils/maths/testing/readBack';
import { Canvas, FAMILY_NAMES } from './support/canvas';
import { expect, test } from './support/fixtures';
import { INKS } from './support/picture';

const expectRow = (canvas, heading, piece) =>
  expect.poll(async () => withoutDecimals(await canvas.row(heading))).toContain(piece);

for (const presetId of Object.keys(FAMILY_NAMES)) {
  test(`The ${presetId} exercises are right on screen with their values typed in`, async ({ page }) => {
    const canvas = await Canvas.open(page, presetId);
    for (const { values, equation, rows } of GRAPH_EXERCISES.filter(({ preset }) => preset === presetId)) {
      await canvas.tab('Sliders');
      await canvas.type(values);
      await canvas.expectEquation(equation);
      await canvas.tab('Features');
      for (const [heading, pieces] of Object.entries(rows))
        for (const piece of pieces) await expectRow(canvas, heading, piece);
    }

    for (const exercise of COMPARE_EXERCISES.filter(({ first }) => first.preset === presetId)) {
      const { first, second, relation, intersections, firstAbove } = exercise;
      await canvas.tab('Sliders');
      await canvas.type(first.values);
      await canvas.tab('Compare');
      await canvas.button(FAMILY_NAMES[second.preset]).tap();
      await canvas.tab('Sliders');
      await canvas.type(second.values);
      await canvas.tab('Compare');
      const meeting = intersections.length > 0 ? `meet at ${intersections.join(', ')}` : RELATIONS[relation];
      await expectRow(canvas, 'y₁ and y₂', `${meeting}; y₁ > y₂ for ${firstAbove};`);
      await canvas.button('y₂').tap();
      await canvas.button('Remove').tap();
    }
  });
}

test('Six homework questions are answered by touch alone', async ({ page }) => {
  await page.goto('/graphs');
  let canvas = await Canvas.pick(page, 'quadratic-general');
  const turnTo = async (presetId) => {
    await canvas.button('Back').tap();
    canvas = await Canvas.pick(page, presetId);
  };

  await test.step('the greatest height of h = 30t − 5t²', async () => {
    await canvas.typeOnKeypad({ a: '−5', b: '30', c: '0' });
    await canvas.button('Show key points').tap();
    await canvas.expectPicture((picture) => expect(picture.marks(INKS.vertex, 3, 45)).toBe(true));
    await expect(canvas.button('Show key points')).toBeHidden();
    await canvas.tab('Features');
    await expectRow(canvas, 'Vertex', 'maximum 45 at x = 3');
  });

  await test.step('the roots of x² − 4x − 12', async () => {
    await canvas.tab('Sliders');
    await canvas.typeOnKeypad({ a: '1', b: '−4', c: '−12' });
    await canvas.tab('Features');
    await expectRow(canvas, 'Roots', 'x₁ = −2, x₂ = 6');
  });

  await test.step('the c for which y = x² − 4x + c touches the x-axis', async () => {
    await canvas.tab('Sliders');
    await canvas.still();
    await canvas.slide('c', 5);
    await expect(canvas.caption).toContainText('no real roots');
    await canvas.slide('c', 4);
    await expect(canvas.caption).toHaveText(/Δ = 0\s+two equal real roots/);
    await canvas.expectEquation('y = x² − 4x + 4');
  });

  await test.step('the shift from y = 2x² to y = 2(x + 3)² − 1', async () => {
    await turnTo('quadratic-vertex');
    await canvas.typeOnKeypad({ a: '2', h: '−3', k: '−1' });
    await canvas.tab('Features');
    await expectRow(canvas, 'Shift', 'y = 2x² moved left 3, down 1');
  });

  await test.step('the quadrants that y = −(3/4)x + 3 crosses', async () => {
    await turnTo('linear');
    await canvas.typeOnKeypad({ k: '−3/4', b: '3' });
    await canvas.tab('Features');
    await expect.poll(() => canvas.row('Quadrants')).toBe('I, II, IV');
  });

  await test.step('whether (−3, 4) lies on y = −12/x', async () => {
    await turnTo('inverse');
    await canvas.typeOnKeypad({ k: '−12' });
    await canvas.tab('Table');
    await expect(page.getByRole('img', { name: 'x = −3, y = 4' })).toBeInViewport();
    await expect(page.getByRole('img', { name: 'x = 0, y undefined' })).toBeVisible();
  });
});
