import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/fixtures';

async function shareImageAtWidth(app, width) {
  await app.page.setViewportSize({ width, height: 844 });
  await app.pressButton('Share stats');
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton('Share image');
  const image = await readFile(await (await downloadEvent).path());
  await app.goBack();
  return image;
}

test('a shared image is the same on a narrow and a wide phone', async ({
  app,
}) => {
  await app.launchWithSampleData();
  await app.openTab('Stats');

  const narrowImage = await shareImageAtWidth(app, 320);
  const wideImage = await shareImageAtWidth(app, 430);

  expect(narrowImage.equals(wideImage)).toBe(true);
});
