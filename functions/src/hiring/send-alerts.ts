import type { ClassSet } from '@/engine/classes';
import type { Job } from '@/features/jobs/job.collection';
import { ALERT_KINDS } from '@/features/notifications/notice.logic';
import { DAILY_ALERT_LIMIT } from '@/features/notifications/push.logic';
import { DAY } from '@/utils/dates';
import { chunksOf } from '@/utils/lists';

import { inTransaction, refOf } from '../database';
import { candidateOf, suitedRecords, type Candidate } from '../matching/candidates';
import { matchingCollection, type MatchingRecord } from '../matching/record.collection';
import { pushOfNotice, pushToDevices } from '../notifications/push';
import { readerOf, readMany, streamingReader } from '../reading';
import { aboutJob, aboutWork, MAX_CONTACTS_AT_ONCE, openContacts } from '../safety/contact';

export type Alert = {
  id: string;
  kind: (typeof ALERT_KINDS)[number];
  /** Names the daily limit that it counts against. */
  limit: string;
};

/** Gives the classes to tell someone of, or null to leave her out. */
type ClassesFor = (candidate: Candidate) => ClassSet | null;

const recentAlerts = ({ alertsSent }: MatchingRecord) => alertsSent.filter(({ at }) => at > Date.now() - DAY);

const hasHad = (record: MatchingRecord, { id }: Alert) => record.alertsSent.some((sent) => sent.id === id);

/** Also true once she has had it, since a run that broke off may still owe her the push. */
const mayAlert = (record: MatchingRecord, alert: Alert) =>
  record.wantsAlerts &&
  (hasHad(record, alert) ||
    recentAlerts(record).filter(({ limit }) => limit === alert.limit).length < DAILY_ALERT_LIMIT);

/** Each record is read and judged again, so that her limit holds when several jobs are published at once. */
const writeNotices = (job: Job, alert: Alert, userIds: string[], classesFor: ClassesFor) =>
  inTransaction(async (transaction) => {
    const { id, kind, limit } = alert;
    const [contacts, records] = await Promise.all([
      openContacts(transaction, job.studioId, userIds),
      readMany(
        readerOf(transaction),
        userIds.map((userId) => matchingCollection.doc({ userId })),
      ),
    ]);

    return records.flatMap((record) => {
      const classes =
        contacts.isOpen(record.id) && mayAlert(record, alert) && classesFor(candidateOf(record));
      if (!classes) return [];
      const notice = {
        ...(kind === 'opening' ? aboutJob(job) : aboutWork(job)),
        id,
        kind,
        rate: job.rate,
        classes,
      };
      if (!hasHad(record, alert)) {
        const alertsSent = [...recentAlerts(record), { id, limit, at: Date.now() }];
        transaction.update(refOf(matchingCollection.doc({ userId: record.id })), { alertsSent });
        contacts.notify(record.id, notice);
      }
      return { record, notice };
    });
  });

/** Safe to repeat. The pushes leave from here, where her record is at hand, and not from each notice's trigger. */
export async function alertAmong(job: Job, alert: Alert, tokens: string[], classesFor: ClassesFor) {
  // Only ids are kept, since a whole city's classes can outweigh the function's memory.
  const userIds: string[] = [];
  for await (const record of suitedRecords(streamingReader, job, tokens)) {
    if (mayAlert(record, alert) && classesFor(candidateOf(record))) userIds.push(record.id);
  }

  for (const group of chunksOf(userIds, MAX_CONTACTS_AT_ONCE)) {
    const told = await writeNotices(job, alert, group, classesFor);
    await Promise.all(
      told.map(({ record: { id: userId, devices }, notice }) =>
        pushToDevices(
          { userId, role: 'instructor', devices },
          pushOfNotice(userId, { ...notice, createdAt: Date.now() }, job.studioId),
        ),
      ),
    );
  }
}
