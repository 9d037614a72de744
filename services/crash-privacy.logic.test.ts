import { expect, it } from 'vitest';

import { withoutPersonalData } from './crash-privacy.logic';

it('leaves no message text, e-mail address or position in a crash report', () => {
  const report = withoutPersonalData({
    message: 'No user maya@example.com at 51.509, -0.126',
    exception: { values: [{ value: 'Bad write: {"text":"See you at my flat"}' }] },
    user: { email: 'maya@example.com' },
    breadcrumbs: [{ message: 'See you at my flat' }],
  });
  expect(report).toEqual({
    message: 'No user [e-mail] at [number], [number]',
    exception: { values: [{ value: 'Bad write: …' }] },
  });
});
