import { expect, test } from './support';
import { followFlow } from './support/maestro';

test('"Check this device" passes offline, and its report can be copied', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await followFlow(page, 'device-check');
  await app.button('Copy the report').click();

  await expect(app.text('The report is copied.')).toBeVisible();
  const report = await page.evaluate(() => navigator.clipboard.readText());
  expect(report.split('\n').slice(1)).toEqual([
    expect.stringMatching(/^OK Read the clip: 1920×1080/),
    expect.stringMatching(/^OK List its frames: 180 of 180/),
    expect.stringMatching(/^OK Analyse it: .*× real time\)$/),
    expect.stringMatching(/^OK Analyse it again and again: \d+ runs alike/),
    expect.stringMatching(/^OK Export a reel: .*× real time\)$/),
    expect.stringMatching(/^OK Read the reel back: 1280×720.*overlay seen/),
    expect.stringMatching(/^OK Export a mixed reel: /),
    expect.stringMatching(/^OK Read the mixed reel back: /),
  ]);
  await app.checkAccessibility();
});
