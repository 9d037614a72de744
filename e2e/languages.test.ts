import { expect } from '@playwright/test';

import { loadSampleData } from '@/dev/local/emulator-data';
import { CITIES } from '@/dev/sample/people';
import { setLanguage } from '@/localization';
import { block } from '@/tests/support/dates';
import { pounds } from '@/tests/support/jobs';
import { addInstructor, addJob, addStudio, everythingStored, storedIn } from '@/tests/support/world';

import { test } from './support/fixtures';
import { TOURS } from './support/tour';
import { cutOffTexts, englishFinder } from './support/wording';

test.afterEach(() => setLanguage('en'));

for (const [who, person, tour] of TOURS) {
  test(`in Portuguese, on a small phone, ${who} meets no English and nothing cut off`, async ({
    openPhone,
  }) => {
    if (person) await loadSampleData();
    setLanguage('pt');
    const stored = await everythingStored();
    const englishOn = englishFinder('pt', stored);
    const phone = await openPhone(person, {
      locale: 'pt-BR',
      viewport: { width: 360, height: 640 },
      reducedMotion: 'reduce',
    });

    const findings: string[] = [];
    await tour(phone, async (screen) => {
      await phone.loaded();
      // What people wrote may be shortened, in previews and on the week's grid.
      const cutOff = (await cutOffTexts(phone)).filter((words) => !stored.includes(words));
      findings.push(...(await englishOn(phone)).map((line) => `${screen}: English in "${line}"`));
      findings.push(...cutOff.map((line) => `${screen}: cuts off "${line}"`));
    });
    expect(findings).toEqual([]);
  });
}

test('a language chosen in Profile holds at once, for errors and pushes, and after a restart', async ({
  openPhone,
}) => {
  const studio = await addStudio('Estúdio Maré', { place: { ...CITIES.london, lat: 51.53 } });
  await addJob(studio, {
    ...block([2], ['18:00']),
    place: { ...CITIES.london, lat: 51.53 },
    rate: pounds(45.5),
  });
  const maya = await addInstructor();
  const phone = await openPhone(maya, { viewport: { width: 360, height: 640 } });
  await phone.tab('Profile');
  expect(await cutOffTexts(phone)).toEqual([]);
  const englishOn = englishFinder('es', await everythingStored());
  expect(await englishOn(phone)).toContain('Sign out');

  await phone.tap('Español');
  await phone.sees('Cerrar sesión');
  expect([await englishOn(phone), await cutOffTexts(phone)]).toEqual([[], []]);
  await phone.tab('Jobs');
  await phone.sees(/London · 2,3 km.*45,50\sGBP por clase.*mar\. · 18:00.*Te encajan 8 de 8 clases/);

  await phone.tap(/Reformer teacher/, 'Solicitar', 'Enviar solicitud');
  await expect.poll(() => storedIn('pushTokens')).toMatchObject([{ userId: maya.id, language: 'es' }]);

  await phone.restart();
  await phone.tab('Profile');
  await phone.tap('Cerrar sesión', 'Iniciar sesión', 'Iniciar sesión');
  await phone.sees('Completa este campo.');
});
