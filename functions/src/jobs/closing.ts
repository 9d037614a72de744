import { CLOSED, closingTime } from '@/features/jobs/job.logic';
import { DAY } from '@/utils/dates';
import { dateIn, isKnownZone } from '@/utils/time-zones';

import { forEachMatch, inTransaction, matching, updateAll } from '../database';

/** Each job is read again inside a transaction, in case it was extended or featured anew since the query. */
export async function sweepJobs(now: number) {
  const latestEnded = dateIn('Pacific/Kiritimati', now - DAY);
  await forEachMatch(matching('jobs', { status: 'open' }).where('lastDate', '<=', latestEnded), ({ ref }) =>
    inTransaction(async (transaction) => {
      const { endDate = null, zone = '' } = (await transaction.get(ref)).data() ?? {};
      if (closingTime({ endDate, zone: isKnownZone(zone) ? zone : 'UTC' }) <= now)
        transaction.update(ref, CLOSED);
    }),
  );
  await forEachMatch(
    matching('jobs', { featured: true }).where('featuredUntil', '<=', new Date(now)),
    ({ ref }) =>
      inTransaction(async (transaction) => {
        if ((await transaction.get(ref)).get('featuredUntil').toMillis() <= now)
          transaction.update(ref, { featured: false });
      }),
  );
}

export async function retireJob(jobId: string) {
  for (const collection of ['applications', 'invitations']) {
    await updateAll(matching(collection, { jobId, jobOpen: true }), { jobOpen: false });
  }
}
