import { expect } from '@playwright/test';
import { loadAll } from 'js-yaml';
import { existsSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { LONG } from './app';
import type { Tab } from './firefox';

const FLOWS = '.maestro';

const tap = z.strictObject({
  tapOn: z.union([z.string(), z.strictObject({ text: z.string(), enabled: z.literal(true) })]),
});

/** The part of Maestro's language that the flows use. Another command fails here until it is added. */
const commandSchema = z.union([
  tap,
  z.strictObject({ launchApp: z.strictObject({ clearState: z.literal(true) }) }),
  z.strictObject({ assertVisible: z.string() }),
  z.strictObject({ extendedWaitUntil: z.strictObject({ visible: z.string(), timeout: z.int() }) }),
  z.strictObject({
    scrollUntilVisible: z.strictObject({ element: z.string(), centerElement: z.boolean() }),
  }),
  z.strictObject({ repeat: z.strictObject({ times: z.int(), commands: z.array(tap) }) }),
  z.strictObject({ takeScreenshot: z.string() }),
  // These work the system's dialogs, which a browser does not show.
  z.strictObject({
    runFlow: z
      .string()
      .refine((path) => path.startsWith('system/') && existsSync(`${FLOWS}/${path}`)),
  }),
]);

interface Point {
  readonly x: number;
  readonly y: number;
}

/**
 * In the page: the middle of what a finger can reach under a text or label. As in Maestro, the
 * pattern must match all of it, in either case, and nothing is scrolled to unless that is asked for.
 */
function locate(pattern: string, scrolls: boolean): Point | null {
  const whole = new RegExp(`^(?:${pattern})$`, 'is');
  for (const element of document.querySelectorAll('body *')) {
    const label = element.ariaLabel ?? (element.children.length ? '' : element.textContent);
    if (!whole.test(label) || element.closest('[aria-disabled=true]')) continue;
    if (scrolls) element.scrollIntoView({ block: 'center' });
    const { left, top, width, height } = element.getBoundingClientRect();
    const [x, y] = [Math.round(left + width / 2), Math.round(top + height / 2)];
    if (width > 0 && element.contains(document.elementFromPoint(x, y))) return { x, y };
  }
  return null;
}

async function find(
  tab: Tab,
  pattern: string,
  { scrolls = false, timeout = 30_000 } = {},
): Promise<Point> {
  const expression = `(${String(locate)})(${JSON.stringify(pattern)}, ${scrolls})`;
  let point: unknown = null;
  // Twice in one place, so that nothing is tapped while it slides in.
  const isStill = async (): Promise<boolean> => {
    const before = point;
    point = await tab.evaluate(expression);
    return point !== null && isDeepStrictEqual(point, before);
  };
  await expect
    .poll(isStill, { message: `“${pattern}” is in view`, timeout, intervals: [100, 100, 250] })
    .toBe(true);
  return point as Point;
}

async function perform(tab: Tab, command: z.infer<typeof commandSchema>): Promise<void> {
  if ('tapOn' in command) {
    const { tapOn } = command;
    const { x, y } = await find(tab, typeof tapOn === 'string' ? tapOn : tapOn.text);
    await tab.mouse.click(x, y);
  } else if ('assertVisible' in command) {
    await find(tab, command.assertVisible);
  } else if ('extendedWaitUntil' in command) {
    await find(tab, command.extendedWaitUntil.visible, LONG);
  } else if ('scrollUntilVisible' in command) {
    await find(tab, command.scrollUntilVisible.element, { scrolls: true });
  } else if ('repeat' in command) {
    for (let left = command.repeat.times; left > 0; left--)
      for (const each of command.repeat.commands) await perform(tab, each);
  }
}

/** Follows one of the phones' Maestro flows on the same screens in a browser, from an open, empty app. */
export async function followFlow(tab: Tab, name: string): Promise<void> {
  const [, commands] = loadAll(readFileSync(`${FLOWS}/${name}.yaml`, 'utf8'));
  for (const command of z.array(commandSchema).parse(commands)) await perform(tab, command);
}
