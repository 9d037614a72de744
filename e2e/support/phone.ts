import { expect, type Locator, type Page } from '@playwright/test';

import { SAMPLE_PASSWORD } from '@/dev/sample/people';
import { text } from '@/localization';

type Name = string | RegExp;

/** The app in one browser page, driven as a person would: by what it shows. */
export class Phone {
  constructor(readonly page: Page) {}

  /** The dialog, sheet or screen in front. Those behind it stay in the page. */
  get front() {
    return this.page.locator('[role=alertdialog], [role=dialog], [data-testid=focused-screen]').last();
  }

  control(name: Name, within: Locator = this.front) {
    return (['button', 'checkbox', 'radio', 'switch', 'tab'] as const)
      .map((role) => within.getByRole(role, { name, exact: true }))
      .reduce((found, other) => found.or(other));
  }

  field = (label: string) =>
    this.front.getByLabel(label, { exact: true }).and(this.page.locator('input, textarea'));
  cards = (testId: string, hasText?: Name) => this.front.getByTestId(testId).filter({ hasText });
  tab = (name: string) => this.page.getByTestId(`tab-${name}`).click();
  sees = (words: Name) => expect(this.front).toContainText(words);
  toast = (words: Name) => expect(this.page.getByRole('alert').filter({ hasText: words })).toBeVisible();
  setOffline = (offline: boolean) => this.page.context().setOffline(offline);
  loaded = () => this.front.getByRole('progressbar').first().waitFor({ state: 'hidden' });

  tapFirst = (name: Name) => this.control(name).first().click();

  async tap(...names: Name[]) {
    for (const name of names) await this.control(name).click();
  }

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async pickCity(label: string, typed: string, shown = typed) {
    await this.tap(new RegExp(`^${label}: `));
    await this.fill({ 'Search for a city': typed });
    await this.tapFirst(new RegExp(`^${shown}`));
  }

  async signIn(email: string) {
    const words = text.account;
    await this.tap(words.signIn);
    await this.fill({ [words.email]: email, [words.password]: SAMPLE_PASSWORD });
    await this.tap(words.signIn);
    await this.page.getByTestId('tab-Profile').waitFor();
  }

  async signUp(email: string, role: 'Instructor' | 'Studio') {
    await this.tap('Create account');
    await this.fill({ 'E-mail address': email, Password: SAMPLE_PASSWORD });
    await this.tap(/^I accept/, 'Create account', new RegExp(`^${role}`), 'Continue');
    await this.sees(role === 'Studio' ? 'Studio name' : 'Your résumé');
  }

  async signOut() {
    await this.tab('Profile');
    await this.tap('Sign out');
    await this.sees('Pilates work that fits your week');
  }

  /** Closes and reopens the app. An installed app has its files, so they are served even when offline. */
  async restart() {
    const files = `${process.env.APP_URL}/**`;
    // Chromium no longer counts a page that was served this way as local.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.route(files, async (route) => route.fulfill({ response: await route.fetch() }));
    await this.page.reload();
    await this.front.waitFor();
    await this.page.unrouteAll({ behavior: 'wait' });
  }

  stored = () => this.page.evaluate(() => JSON.stringify(localStorage));

  async say(words: string) {
    await this.fill({ Message: words });
    await this.tap('Send');
    await expect(this.field('Message')).toHaveValue('');
  }
}
