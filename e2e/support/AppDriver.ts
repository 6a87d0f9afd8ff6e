import { expect, type Page } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';

import { buildPlayer } from '../../dev/fakes/recordFactories';
import type { RecordInputs } from '../../dev/fakes/seedRecords';

/** Noon on September 15, 2026 in Seoul. The page's clock starts here and runs. */
const START_TIME = '2026-09-15T03:00:00Z';

/** Operates the app as a player would: by role and label. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    private readonly settings = { language: 'en', theme: 'classic' },
  ) {
    this.t = createI18n(settings.language).t;
  }

  /** Opens a fresh install at the welcome screen. */
  async launchApp() {
    await this.page.clock.setSystemTime(START_TIME);
    await this.page.goto('/');
    await expect(this.getControl('button', 'Continue')).toBeVisible();
    await this.page.evaluate(
      settings => window.previewControls.setSettings(settings),
      this.settings,
    );
  }

  /** Opens Home with `records`, and one player unless `records.player` is given. */
  async launchWithRecords(records: RecordInputs = {}) {
    await this.launchApp();
    await this.seedRecords({ player: [buildPlayer()], ...records });
  }

  async launchWithSampleData() {
    await this.launchApp();
    await this.page.evaluate(() => window.previewControls.loadSampleData());
  }

  async seedRecords(records: RecordInputs) {
    await this.page.evaluate(
      inputs => window.previewControls.seedRecords(inputs),
      records,
    );
  }

  /** A string `name` must match exactly. Screens in the background are excluded. */
  getControl(role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getControl('button', name).click();
  }

  /** Presses the first button whose label contains `text`, such as a list row. */
  async pressRow(text: string) {
    await this.page.getByRole('button', { name: text }).first().click();
  }

  async openTab(name: string) {
    await this.getControl('tab', this.t(`common.tabs.${name}`)).click();
  }

  async fillField(label: string, text: string) {
    await this.getControl('textbox', label).fill(text);
  }

  async goBack() {
    await this.pressButton(this.t('common.back'));
  }
}
