import {expect} from '@playwright/test';
import {TEST_PASSWORD} from '@dev/support/accounts';
import {toInstant, toTimestamp} from '@domain/calendar';
import {createI18n} from '@translations/i18n';

/** The preview in one browser context. A string names a control exactly; use a RegExp for a part. */
export class Phone {
  /** @param {import('@playwright/test').Page} page */
  constructor(page, language) {
    this.page = page;
    this.language = language;
    this.t = createI18n(language).t;
  }

  /** Finds a visible control. Of several, the last is the one in the topmost sheet or screen. */
  getControl(role, name) {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  /** Finds text on the current screen or sheet. Inactive tabs stay in the page, but are hidden from ARIA. */
  getText(text) {
    return this.page
      .getByText(text, {exact: true})
      .filter({visible: true})
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  tapButton(name) {
    return this.getControl('button', name).click();
  }

  tapTab(name) {
    return this.getControl('tab', name).click();
  }

  tapOption(name) {
    return this.getControl('radio', name).click();
  }

  fillField(label, text) {
    return this.getControl('textbox', label).fill(text);
  }

  fillSearch(text) {
    return this.page.getByRole('searchbox').last().fill(text);
  }

  /** Taps a picker, whose name is its label followed by its value. */
  openPicker(label) {
    return this.page
      .getByRole('button', {name: `${label}: `})
      .last()
      .click();
  }

  async pickOption(label, optionName) {
    await this.openPicker(label);
    await this.tapOption(optionName);
  }

  async pickDate(label, date) {
    await this.openPicker(label);
    await this.page.getByTestId('system-picker').fill(date);
    await this.tapButton(this.t('common.done'));
  }

  goBack() {
    return this.tapButton(this.t('common.back'));
  }

  async openTile(name) {
    await this.tapTab(this.t('more.title'));
    await this.tapButton(name);
  }

  async submitCredentials(email, password = TEST_PASSWORD) {
    await this.fillField(this.t('auth.email'), email);
    await this.fillField(this.t('auth.password'), password);
    await this.tapButton(this.t('auth.signIn'));
  }

  async signIn(email) {
    await this.submitCredentials(email);
    await this.waitForHome();
  }

  waitForHome() {
    return expect(this.getControl('tab', this.t('home.title'))).toBeVisible();
  }

  /** Polls inside the page, because on a busy machine a toast can pass between two outside checks. */
  waitForToast(message) {
    return this.page.waitForFunction(
      text =>
        document.querySelector('[role="status"]')?.textContent.includes(text),
      message,
    );
  }

  /** Syncs from the Sync screen and returns to Home. The tabs must be visible. */
  async syncNow() {
    await this.openTile(this.t('sync.title'));
    await Promise.all([
      this.waitForToast(this.t('sync.finished')),
      this.tapButton(this.t('sync.syncNow')),
    ]);
    await this.goBack();
    await this.tapTab(this.t('home.title'));
  }

  async restartApp() {
    await this.page.reload();
    await this.waitForHome();
  }

  getDeviceState() {
    return this.page.evaluate(() => window.previewDevice.getState());
  }

  /** @param {Partial<typeof import('@dev/fakes/deviceState').DEFAULT_DEVICE_STATE>} changes */
  setDeviceState(changes) {
    return this.page.evaluate(
      state => window.previewDevice.setState(state),
      changes,
    );
  }

  /** Sets the phone's clock, which keeps running, to a date and time in Oslo. */
  setClock(date, time) {
    return this.setDeviceState({
      clockOffsetMs: toTimestamp(toInstant(date, time)) - Date.now(),
    });
  }
}
