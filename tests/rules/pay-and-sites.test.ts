import { beforeAll, describe, expect, it } from 'vitest';

import { pounds } from '../support/jobs';
import { may, NOW, startOver, VISITORS, WRITTEN } from './setting';

const APPLICATION = 'applications/open_maya';

describe('with a booking between them', () => {
  beforeAll(() =>
    startOver({
      'bookings/open_maya': { instructorId: 'maya', studioId: 'north', siteId: 'main' },
      'studios/north/private/arrivalNotes': { bySite: { main: 'Door code 1111', other: 'Door code 2222' } },
      'availability/maya': { minimumPay: pounds(40) },
    }),
  );
  const whoGets = async (path: string) => {
    const allowed = await Promise.all(VISITORS.map((visitor) => may(visitor).get(path)));
    return VISITORS.filter((_visitor, index) => allowed[index]);
  };

  it('only the studio reads the arrival notes of all its sites', async () => {
    expect(await whoGets('studios/north/private/arrivalNotes')).toEqual(['north']);
  });

  it('only she reads her minimum, and no query can probe it', async () => {
    expect(await whoGets('availability/maya')).toEqual(['maya']);
    expect(await may('north').list('availability', [['minimumPay.amount', '<=', 5000]])).toBe(false);
  });

  it('neither can change the agreed pay, nor the studio the rate that she applied at', async () => {
    for (const visitor of ['maya', 'north'])
      expect(await may(visitor).update('bookings/open_maya', { pay: [] })).toBe(false);
    expect(await may('north').update(APPLICATION, { rate: pounds(1) })).toBe(false);
  });
});

describe('an offer holds the job’s rate as it is now', () => {
  const job = { ...WRITTEN['jobs/open'], rate: pounds(60) };
  const WRONG_RATES = [null, pounds(35), { ...pounds(60), per: 'hour' }];

  it('when she applies', async () => {
    await startOver({ 'jobs/open': job, [APPLICATION]: null });
    const applyAt = (rate) => may('maya').set(APPLICATION, { ...WRITTEN[APPLICATION], rate });
    for (const rate of WRONG_RATES) expect(await applyAt(rate)).toBe(false);
    expect(await applyAt(pounds(60))).toBe(true);
  });

  it('when she confirms it', async () => {
    await startOver({ 'jobs/open': job });
    const confirmAt = (rate) => may('maya').update(APPLICATION, { rate, offeredAt: NOW });
    for (const rate of WRONG_RATES) expect(await confirmAt(rate)).toBe(false);
    expect(await confirmAt(pounds(60))).toBe(true);
  });
});
