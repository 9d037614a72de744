import { type BrowserContext, type BrowserContextOptions, expect, test as base } from '@playwright/test';

import { clearDatabase } from '@/dev/local/emulator-data';

import { Phone } from './phone';

type Options = BrowserContextOptions & { clockError?: number };

export const test = base.extend<{
  openPhone: (person?: { email: string } | null, options?: Options) => Promise<Phone>;
}>({
  /** Each call is another phone with a fresh install. The database starts empty, and no page may throw. */
  async openPhone({ browser }, provide) {
    const [contexts, crashes]: [BrowserContext[], string[]] = [[], []];
    await clearDatabase();
    await provide(async (person, { clockError, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await context.addInitScript('navigator.setAppBadge = async (count) => void (window.iconBadge = count)');
      if (clockError) await context.clock.install({ time: Date.now() + clockError });
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      await phone.page.goto('/');
      if (person) await phone.signIn(person.email);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export const iconBadge = (phone: Phone) => expect.poll(() => phone.page.evaluate('window.iconBadge'));
