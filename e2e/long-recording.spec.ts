import { applyFindings } from '../src/core/analysed';
import { findRallies } from '../src/core/detection/find-rallies';
import { joinedFeatures, scriptedFeatures } from '../test/detection/scripted-features';
import { expect, numbered, test } from './support';
import { projectOf } from './support/projects';

const [WARM_UP_MS, MATCH_MS] = [150_000, 420_000];

test('a simulated recording of three matches with warm-ups becomes three projects', async ({
  app,
}) => {
  const scenario = {
    durationMs: MATCH_MS,
    warmUpMs: WARM_UP_MS,
    venue: 'hall',
    view: 'end',
    timeOutShare: 0,
  } as const;
  const scripts = [1, 3, 4].map((seed) => scriptedFeatures(seed, scenario));
  const features = joinedFeatures(scripts.map((script) => script.features));
  const video = numbered('day.mp4', (3 * MATCH_MS) / 1000, { fps: 1 });
  const draft = projectOf([video], { name: 'Cup 1.2' });
  const findings = findRallies(features, { spans: draft.analysed!.spans, court: null });
  await app.open();
  await app.seed(video, applyFindings(draft, findings), findings.curve);

  // Nothing is dropped until the user says so, and Game range offers the same.
  await app.button('This looks like 3 matches').click();
  await expect(app.button(/^Warm-up/)).toHaveCount(3);
  await app.checkAccessibility();
  await app.button('This is still match 2').click();
  await expect(app.button('Make 2 projects')).toBeVisible();
  await app.button('Separate them again').click();
  await app.button('Make 3 projects').dblclick();
  await expect(app.text('Cup 1.2, match 1')).toBeVisible();
  await expect(app.button(/^This looks like/)).toHaveCount(0);

  const again = await app.restart();
  await expect(again.page.getByRole('listitem')).toHaveCount(3);
  for (const [index, { truth }] of scripts.entries()) {
    await expect(again.project(`match ${index + 1}`)).toContainText(
      `${truth.rallies.length} rallies`,
    );
  }

  await again.project('match 2').click();
  await again.button('More').click();
  await again.button(/^Change the game range/).click();
  await expect(again.button(/^Go to the start, 9:[23]\d$/)).toBeVisible();
  await expect(again.page.getByRole('img', { name: 'Timeline from 0:00 to 21:00' })).toBeVisible();
  await again.button(/^Go to the start/).click();
  await again.button('Zoom in').click();
  await expect(
    again.page.getByRole('img', { name: /^Timeline from 4:\d\d to 15:\d\d$/ }),
  ).toBeVisible();
  await again.checkAccessibility();
});
