import { Touchscreen } from '../../scripts/browser/touch';
import { expect } from './fixtures';

const VIEW = /x from (\S+) to (\S+), y from (\S+) to (\S+?)\.(?: |$)/;

export const numberIn = (text) => Number(text.replace('−', '-'));
export const middleOf = (box) => ({ x: box.x + box.width / 2, y: box.y + box.height / 2 });

/** The canvas page, as a pupil's fingers and eyes meet it. */
export class Canvas {
  constructor(page, touch) {
    Object.assign(this, { page, touch });
    // A page under another is still in the document.
    const shown = (id) => page.getByTestId(id).filter({ visible: true });
    this.area = shown('graph-canvas');
    this.equation = shown('graph-equation');
    this.caption = shown('graph-caption');
    this.features = shown('graph-features');
    this.comparison = shown('graph-comparison');
    this.star = shown('star');
    this.slider = (key) => shown(`slider-${key}`);
    this.value = (key) => shown(`value-${key}`);
    this.grabBar = page.getByRole('button', { name: /the panel$/ });
  }

  static async on(page) {
    const canvas = new Canvas(page, await Touchscreen.of(page));
    await canvas.grabBar.waitFor();
    await canvas.still();
    return canvas;
  }

  static async open(page, address) {
    await page.goto(`/graph/${address}`);
    return Canvas.on(page);
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async tab(name) {
    await this.page.getByRole('tab', { name }).tap();
  }

  async frames(count = 3) {
    await this.page.evaluate(async (left) => {
      while (left-- > 0) await new Promise(requestAnimationFrame);
    }, count);
  }

  /** Waits until the page and the sheet have stopped sliding, and the label tells the view that is shown. */
  async still() {
    const look = async () => [await this.grabBar.boundingBox(), await this.area.getAttribute('aria-label')];
    await expect(async () => {
      const before = await look();
      await this.frames(6);
      expect(await look()).toEqual(before);
    }).toPass({ intervals: [0] });
  }

  /** The view that the canvas speaks, to 2 decimals. */
  async view() {
    const [xMin, xMax, yMin, yMax] = VIEW.exec(await this.area.getAttribute('aria-label'))
      .slice(1)
      .map(numberIn);
    return { xMin, xMax, yMin, yMax, width: xMax - xMin, x: (xMin + xMax) / 2, y: (yMin + yMax) / 2 };
  }

  /** Converts between graph units and points, in the part of the canvas above the sheet. */
  async map() {
    await this.still();
    const { xMin, xMax, yMin, yMax } = await this.view();
    const { width } = this.page.viewportSize();
    const height = await this.area.evaluate(() => {
      const sheets = [...document.querySelectorAll('[data-testid="graph-sheet"]')];
      return sheets.at(-1).getBoundingClientRect().top;
    });
    const [xScale, yScale] = [width / (xMax - xMin), height / (yMax - yMin)];
    return {
      width,
      height,
      spot: (x, y) => ({ x: (x - xMin) * xScale, y: (yMax - y) * yScale }),
      point: ({ x, y }) => ({ x: xMin + x / xScale, y: yMax - y / yScale }),
    };
  }

  async spotOnTrack(key, value) {
    const slider = this.slider(key);
    await slider.scrollIntoViewIfNeeded();
    const [min, max] = await slider.evaluate((track) => [+track.ariaValueMin, +track.ariaValueMax]);
    const box = await slider.boundingBox();
    return { ...middleOf(box), x: box.x + (box.width * (value - min)) / (max - min) };
  }

  async valueOf(key) {
    return Number(await this.slider(key).getAttribute('aria-valuenow'));
  }

  /** Types on the keyboard, which is quicker than the keypad. */
  async type(values) {
    for (const [key, text] of Object.entries(values)) {
      await this.value(key).tap();
      await this.page.getByRole('textbox').fill(text);
      await this.page.keyboard.press('Enter');
      await expect(this.page.getByRole('dialog')).toHaveCount(0);
    }
  }

  async typeOnKeypad(values) {
    for (const [key, text] of Object.entries(values)) {
      await this.value(key).tap();
      for (const character of text) await this.button(character).tap();
      await this.button('OK').tap();
      await expect(this.page.getByRole('dialog')).toHaveCount(0);
    }
  }

  /** Puts a finger on the curve, and leaves it there once the trace has begun. */
  async hold(spot) {
    await this.touch.down(spot);
    await this.page.waitForTimeout(800);
  }

  async expectEquation(text) {
    await expect(this.equation).toHaveAttribute('aria-label', text);
  }
}
