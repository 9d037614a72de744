import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { changesBetween } from '@/features/jobs/job-changes.logic';
import { jobsCollection } from '@/features/jobs/job.collection';

import { wakeRequestsOf } from '../cover/requests';
import { alertPublished } from '../hiring/alerts';
import { parseSnapshot } from '../reading';
import { changed } from '../triggers';
import { announceEdit, copyTitleToBookings } from './job-edited';
import { copySiteToBookings } from './job-site';
import { announceUnlisted, retireJob } from './job-unlisted';

type Change = { before?: DocumentSnapshot; after?: DocumentSnapshot };

const SITE = ['siteId', 'siteName', 'address', 'city', 'lat', 'lng'];
const TERMS = [
  'timetable',
  'leftOut',
  'cancelled',
  'startDate',
  'endDate',
  'movedAt',
  'payText',
  'rate',
  ...SITE,
];

async function followEdit(jobId: string, change: Change, eventId: string) {
  if (changed(change, 'title')) await copyTitleToBookings(jobId);
  // A request tells its own applicants that it is cancelled.
  if (!changed(change, ...TERMS) || (change.after?.get('isCover') && changed(change, 'cancelled'))) return;
  const before = parseSnapshot(jobsCollection, change.before);
  const after = parseSnapshot(jobsCollection, change.after);
  await announceEdit(jobId, before && after ? changesBetween(before, after) : {}, eventId);
}

export async function followJob(jobId: string, change: Change, eventId: string) {
  const { before, after } = change;
  if (before?.exists && changed(change, 'taken', 'status', 'released', ...TERMS)) await wakeRequestsOf(jobId);
  if (before?.exists && changed(change, ...SITE)) await copySiteToBookings(jobId, eventId);
  if (before?.get('status') === 'open') await followEdit(jobId, change, eventId);
  if (before?.get('listed') && after?.get('listed') === false) await announceUnlisted(jobId);

  if (!changed(change, 'status')) return;
  if (after?.get('status') === 'open') await alertPublished(jobId);
  if (after?.get('status') === 'closed') await retireJob(jobId);
}
