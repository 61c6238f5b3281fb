import type { CDPSession, Page } from '@playwright/test';

type Place = readonly [x: number, y: number];

const STEPS = 6;

/** Real touches, which the browser turns into pointer events and clicks as it does on a phone. */
export class Fingers {
  private constructor(private readonly session: CDPSession) {}

  static async on(page: Page): Promise<Fingers> {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTouchEmulationEnabled', { enabled: true, maxTouchPoints: 2 });
    return new Fingers(session);
  }

  async tap(place: Place): Promise<void> {
    await this.send('touchStart', [place]);
    await this.send('touchEnd', []);
  }

  /** Each finger goes in a straight line from its first place to its second. */
  async drag(...paths: (readonly [Place, Place])[]): Promise<void> {
    const at = (share: number): Place[] =>
      paths.map(([[x0, y0], [x1, y1]]) => [x0 + share * (x1 - x0), y0 + share * (y1 - y0)]);
    await this.send('touchStart', at(0));
    for (let step = 1; step <= STEPS; step++) await this.send('touchMove', at(step / STEPS));
    await this.send('touchEnd', []);
  }

  private send(type: 'touchStart' | 'touchMove' | 'touchEnd', places: Place[]): Promise<unknown> {
    const touchPoints = places.map(([x, y], id) => ({ x, y, id }));
    return this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
