import type { CDPSession, Page } from '@playwright/test';

export interface Spot {
  x: number;
  y: number;
}

/** Where each finger is, by its number. */
export type Fingers = Record<number, Spot>;

export function between(from: Spot, to: Spot, share: number): Spot {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** The app holds back a touch at the place of the last tap for a moment. Locators wait for that by themselves. */
export async function unhurried(page: Page): Promise<void> {
  await page.waitForFunction('!document.querySelector("[data-testid=tap-shield]")');
}

/** A finger that lifts sooner after moving starts a fling, even where nothing scrolls. The next tap only stops that. */
const REST_MS = 100;

/** Real touch input with any number of fingers. Playwright's own touchscreen can only tap. */
export class Touchscreen {
  fingers: Fingers = {};

  private readonly session: CDPSession;

  private readonly page: Page;

  constructor(page: Page, session: CDPSession) {
    this.page = page;
    this.session = session;
  }

  static async of(page: Page): Promise<Touchscreen> {
    return new Touchscreen(page, await page.context().newCDPSession(page));
  }

  async down(spot: Spot, finger = 0): Promise<void> {
    if (Object.keys(this.fingers).length === 0) await unhurried(this.page);
    await this.land(spot, finger);
  }

  /** Moves the given fingers in one event. The others stay where they are. */
  async move(moved: Fingers): Promise<void> {
    Object.assign(this.fingers, moved);
    await this.send('touchMove', this.fingers);
  }

  /** Moves the given fingers together, each in a straight line. */
  async glide(targets: Fingers, steps = 8): Promise<void> {
    const starts: Fingers = { ...this.fingers };
    for (let step = 1; step <= steps; step++) {
      const moved = Object.entries(targets).map(([id, to]) => [
        id,
        between(starts[Number(id)], to, step / steps),
      ]);
      await this.move(Object.fromEntries(moved));
    }
  }

  /** Lifts one finger, or all of them, from rest. */
  async up(finger?: number): Promise<void> {
    await this.page.waitForTimeout(REST_MS);
    await this.lift(finger);
  }

  /** Leaves the finger down. The first move leaves with the touch, so that a slow machine sees no hold. */
  async pull(from: Spot, to: Spot, steps?: number): Promise<void> {
    await unhurried(this.page);
    await Promise.all([this.land(from), this.glide({ 0: to }, steps)]);
  }

  async drag(from: Spot, to: Spot, steps?: number): Promise<void> {
    await this.pull(from, to, steps);
    await this.up();
  }

  /** Leaves a list coasting. */
  async fling(from: Spot, to: Spot, steps?: number): Promise<void> {
    await this.pull(from, to, steps);
    await this.lift();
  }

  /** Two fingers level with `centre`, from one gap between them to another. */
  async pinch(centre: Spot, fromGap: number, toGap: number, steps?: number): Promise<void> {
    const beside = (offset: number): Spot => ({ x: centre.x + offset, y: centre.y });
    await this.down(beside(-fromGap / 2), 0);
    await this.down(beside(fromGap / 2), 1);
    await this.glide({ 0: beside(-toGap / 2), 1: beside(toGap / 2) }, steps);
    await this.up();
  }

  /** The events leave together, so that a slow machine cannot turn a tap into a hold. */
  async tap(spot: Spot, times = 1): Promise<void> {
    await unhurried(this.page);
    await Promise.all(Array.from({ length: times }, () => [this.land(spot), this.lift()]).flat());
  }

  private async land(spot: Spot, finger = 0): Promise<void> {
    this.fingers[finger] = spot;
    await this.send('touchStart', this.fingers);
  }

  private async lift(finger?: number): Promise<void> {
    const lifted: Fingers = finger === undefined ? { ...this.fingers } : { [finger]: this.fingers[finger] };
    for (const id of Object.keys(lifted)) delete this.fingers[Number(id)];
    await this.send('touchEnd', lifted);
  }

  private async send(type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Fingers): Promise<void> {
    const touchPoints = Object.entries(fingers).map(([id, { x, y }]) => ({ id: Number(id), x, y }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
