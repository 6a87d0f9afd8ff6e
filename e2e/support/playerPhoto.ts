import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** A batter at a ballpark, in the 3:4 shape of a phone's portrait photo. */
const PHOTO_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#6FB1E4"/><stop offset="1" stop-color="#F7E3BC"/>
  </linearGradient>
  <filter id="blur"><feGaussianBlur stdDeviation="3"/></filter>
  <g filter="url(#blur)">
    <path d="M-20-20h340v260H-20z" fill="url(#sky)"/>
    <path d="M-20 215q30-55 65-20q35-40 70 0q50-45 95-5q50-50 110 15v40H-20z" fill="#4C7F4A"/>
    <path d="M-20 222h340v32H-20z" fill="#1F4A38"/>
    <path d="M-20 254h340v170H-20z" fill="#69A94F"/>
    <ellipse cx="150" cy="400" rx="260" ry="85" fill="#C99560"/>
    <path d="M40 222V105M22 100h36M22 110h36" stroke="#F4F4F0" stroke-width="6"/>
  </g>
  <path d="M196 330l6 3l82-196q-2-14-20-9z" fill="#DDB277"/>
  <path d="M48 400q2-120 72-132h60q70 12 72 132z" fill="#F6F4EE"/>
  <path d="M130 235h40v36l-20 24l-20-24z" fill="#D49C73"/>
  <path d="M122 268l28 33l28-33M150 301v99" fill="none" stroke="#1F4E8C" stroke-width="6"/>
  <path d="M196 330l6 3l36-86l-12-5z" fill="#DDB277"/>
  <circle cx="200" cy="328" r="16" fill="#16233A"/>
  <ellipse cx="150" cy="200" rx="46" ry="54" fill="#E8B58C"/>
  <path d="M102 184q-2-62 48-62t48 62z" fill="#1F4E8C"/>
  <path d="M92 188q58-36 116 0q-58-10-116 0z" fill="#163A6B"/>
  <circle cx="150" cy="148" r="9" fill="#F6F4EE"/>
  <path d="M132 200v5M168 200v5M135 226q15 13 30 0" fill="none" stroke="#3B2A20" stroke-width="5" stroke-linecap="round"/>
</svg>`;

async function renderPhoto(app: AppDriver) {
  const photoPage = await app.page.context().newPage();
  await photoPage.setViewportSize({ width: 600, height: 800 });
  await photoPage.setContent(`<body style="margin:0">${PHOTO_SVG}</body>`);
  const buffer = await photoPage.screenshot({ type: 'jpeg' });
  await photoPage.close();
  return buffer;
}

/** Chooses the JPEG `buffer` from the library in the open player editor. */
export async function choosePlayerPhoto(app: AppDriver, buffer: Buffer) {
  await app.pressButton(app.t('playerCard.photo.add'));
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t('playerCard.photo.library'));
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
  await (await fileChooser).setFiles(file);
  await expect(
    app.getControl('button', app.t('playerCard.photo.change')),
  ).toBeVisible();
}

/** Adds a drawn portrait in the open player editor. */
export async function addPlayerPhoto(app: AppDriver) {
  await choosePlayerPhoto(app, await renderPhoto(app));
}
