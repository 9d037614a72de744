import { DAY } from '@/features/dates/days.logic';
import { dateIn, isKnownZone } from '@/features/dates/zones.logic';
import { CLOSED, closingTime } from '@/features/jobs/job.logic';

import { atomically, forEachMatch, matching, updateAll } from '../database';

/** Each job is read again inside a transaction, in case it was extended or featured anew since the query. */
export async function sweepJobs(now: number) {
  const latestEnded = dateIn('Pacific/Kiritimati', now - DAY);
  await forEachMatch(matching('jobs', { status: 'open' }).where('lastDate', '<=', latestEnded), ({ ref }) =>
    atomically(async (transaction) => {
      const { endDate = null, zone = '' } = (await transaction.get(ref)).data() ?? {};
      if (closingTime({ endDate, zone: isKnownZone(zone) ? zone : 'UTC' }) <= now)
        transaction.update(ref, CLOSED);
    }),
  );
  await forEachMatch(
    matching('jobs', { featured: true }).where('featuredUntil', '<=', new Date(now)),
    ({ ref }) =>
      atomically(async (transaction) => {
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
