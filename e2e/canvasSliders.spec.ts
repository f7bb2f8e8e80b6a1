import { Canvas, middleOf } from './support/canvas';
import { expect, test } from './support/fixtures';
import { INKS } from './support/picture';

test('A typed value is kept exactly, in each way that a pupil writes it', async ({ page }) => {
  const canvas = await Canvas.open(page, 'sine');
  for (const [text, shown] of [
    ['2', '2'],
    ['-0.75', '−0.75'],
    ['1/3', '1/3'],
    ['－３／４', '−3/4'],
    [' -1000 ', '−1000'],
  ]) {
    await canvas.type({ k: text });
    await expect(canvas.value('k')).toHaveText(shown);
  }
  await canvas.typeOnKeypad({ k: '0', phi: '−π/3' });
  await canvas.value('omega').tap();
  for (const key of ['3', '7', 'Delete', '/', '2', 'OK']) await canvas.button(key).tap();
  await canvas.expectEquation('y = sin((3/2)x − π/3)');
  await canvas.expectCurve((x) => Math.sin(1.5 * x - Math.PI / 3));
});

test('A refused value names its cause and leaves the old one', async ({ page }) => {
  const canvas = await Canvas.open(page, 'quadratic-vertex');
  const refusals = {
    a: [
      ['', 'Type a number first'],
      ['0', 'a cannot be 0'],
      ['5.1', 'a must be between −5 and 5'],
      ['1/0', 'The denominator cannot be 0'],
      ['abc', 'Not a number'],
      ['1/1000001', 'The denominator can be at most 1'],
      ['π', 'Only φ can contain π'],
      ['1 1/2', 'mixed number'],
    ],
    h: [['1000001', 'h must be between −1']],
  };
  for (const [key, entries] of Object.entries(refusals)) {
    await canvas.value(key).tap();
    for (const [text, cause] of entries) {
      await page.getByRole('textbox').fill(text);
      await canvas.button('OK').tap();
      await expect(page.getByRole('dialog').getByRole('alert')).toContainText(cause);
      await expect(page.getByRole('textbox')).toHaveValue(text);
    }
    await canvas.button('Cancel').tap();
    await canvas.expectEquation('y = (x − 1)² − 2');
  }
});

test('A step button steps once for a tap, repeats while held and stops when let go', async ({ page }) => {
  const canvas = await Canvas.open(page, 'linear?k=1&b=-500');
  await canvas.button('Increase k').tap();
  await canvas.expectEquation('y = 1.1x − 500');

  await canvas.button('Choose b').tap();
  await canvas.touch.down(middleOf(await canvas.button('Increase b').boundingBox()));
  await expect.poll(() => canvas.valueOf('b')).toBeGreaterThan(-485);
  await canvas.touch.up();
  await canvas.still();
  const released = await canvas.valueOf('b');
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 400)));
  expect(await canvas.valueOf('b')).toBe(released);
});

test('The arrow keys move a focused slider, over a forbidden 0 too', async ({ page }) => {
  const canvas = await Canvas.open(page, 'direct?k=0.2');
  await canvas.slider('k').focus();
  for (const [key, equation] of [
    ['ArrowLeft', 'y = 0.1x'],
    ['ArrowDown', 'y = −0.1x'],
    ['ArrowUp', 'y = 0.1x'],
    ['ArrowRight', 'y = 0.2x'],
  ]) {
    await page.keyboard.press(key);
    await canvas.expectEquation(equation);
  }
});

test('A tap on the track jumps there, k may rest on 0, and two sliders move at once', async ({ page }) => {
  const canvas = await Canvas.open(page, 'linear');
  const { touch } = canvas;
  await touch.tap(await canvas.spotOnTrack('k', 0));
  await canvas.expectEquation('y = 0');
  await expect(canvas.caption).toHaveText('constant function');

  await touch.down(await canvas.spotOnTrack('k', 0), 0);
  await touch.down(await canvas.spotOnTrack('b', 0), 1);
  await touch.glide({ 0: await canvas.spotOnTrack('k', -2), 1: await canvas.spotOnTrack('b', 3) });
  await touch.up();
  await canvas.expectEquation('y = −2x + 3');
  await canvas.button('Reset parameters').tap();
  await canvas.expectEquation('y = x');
});

test('Play sweeps a coefficient there and back, says what it does, and stops at Pause', async ({ page }) => {
  const canvas = await Canvas.open(page, 'quadratic-vertex?a=4.5&h=0&k=0');
  const sentence = page.getByRole('img', { name: /the larger \|a\|, the narrower the parabola/ });
  const shown = await canvas.recordTexts('[data-testid="moving-a"]');
  await canvas.button('Play a').tap();
  await expect(sentence).toBeVisible();
  await expect
    .poll(async () => (await shown()).some((text) => text.startsWith('−')), { timeout: 60_000 })
    .toBe(true);
  await canvas.button('Pause a').tap();
  await expect(sentence).toBeHidden();
  expect((await shown()).some((text) => Number(text) > 4.5)).toBe(true);
  expect(await shown()).not.toContain('0');
  const a = await canvas.valueOf('a');
  await canvas.expectCurve((x) => a * x * x);
});

test('Overlay shows the default curve or the pinned one', async ({ page }) => {
  const canvas = await Canvas.open(page, 'linear?k=-0.5&b=2');
  const ghosts = { original: (x) => x, pinned: (x) => 2 - x / 2 };
  const expectGhosts = (...names) =>
    canvas.expectPicture((picture) =>
      expect(
        Object.keys(ghosts).filter((name) => picture.shareDrawn(INKS.ghost, ghosts[name]) > 0.6),
      ).toEqual(names),
    );
  await expectGhosts();
  await canvas.button('Overlay original').tap();
  await expectGhosts('original');
  await canvas.button('Pin').tap();
  await canvas.type({ b: '-2' });
  await expectGhosts('pinned');
  await canvas.button('Unpin').tap();
  await expectGhosts();
});

test('A track is at least 220 points long, and no row moves when a starred graph is changed', async ({
  page,
}) => {
  const canvas = await Canvas.open(page, 'quadratic-general');
  await canvas.star.tap();
  await expect(page.getByTestId('favourite-note')).toBeVisible();
  await canvas.still();
  const boxes = () =>
    Promise.all([canvas.slider('a'), canvas.button('Increase a')].map((part) => part.boundingBox()));
  const before = await boxes();
  expect(before[0].width).toBeGreaterThanOrEqual(220);
  for (let taps = 0; taps < 2; taps++) await canvas.touch.tap(middleOf(before[1]));
  await canvas.expectEquation('y = 1.2x² − 2x − 3');
  await canvas.still();
  expect(await boxes()).toEqual(before);
});
