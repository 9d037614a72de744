import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { loadSampleData } from '@/dev/local/emulator-data';

import { test } from './support/fixtures';
import { TOURS } from './support/tour';

for (const [who, person, tour] of TOURS) {
  test(`axe finds nothing serious on any screen that ${who} sees`, async ({ openPhone }) => {
    if (person) await loadSampleData();
    const phone = await openPhone(person, { viewport: { width: 360, height: 640 }, reducedMotion: 'reduce' });
    const findings: string[] = [];
    await tour(phone, async (screen) => {
      await phone.loaded();
      for (const colorScheme of ['light', 'dark'] as const) {
        await phone.page.emulateMedia({ colorScheme });
        const axe = new AxeBuilder({ page: phone.page }).setLegacyMode();
        const { violations } = await (
          colorScheme === 'dark' ? axe.withRules('color-contrast') : axe
        ).analyze();
        for (const { id, impact, nodes } of violations) {
          if (impact === 'serious' || impact === 'critical')
            findings.push(`${screen}, ${colorScheme}: ${id} ${nodes[0].html.slice(0, 160)}`);
        }
      }
    });
    expect(findings).toEqual([]);
  });
}
