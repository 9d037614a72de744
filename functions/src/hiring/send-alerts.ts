import type { ClassSet } from '@/engine/classes';
import type { Job } from '@/features/jobs/job.collection';
import { ALERT_KINDS } from '@/features/notifications/notice.logic';
import { DAILY_ALERT_LIMIT } from '@/features/notifications/push.logic';
import { DAY } from '@/utils/dates';
import { chunksOf } from '@/utils/lists';

import { inTransaction, refOf } from '../database';
import { matchingCollection, type MatchingRecord } from '../matching/record.collection';
import { pushOfNotice, pushToDevices } from '../notifications/push';
import { readerOf, readMany } from '../reading';
import { aboutJob, aboutWork, MAX_CONTACTS_AT_ONCE, openContacts } from '../safety/contact';

export type Alert = {
  id: string;
  kind: (typeof ALERT_KINDS)[number];
  /** Names the daily limit that it counts against. */
  limit: string;
};

export type Recipient = { id: string; classes: ClassSet };

const recentAlerts = ({ alertsSent }: MatchingRecord) => alertsSent.filter(({ at }) => at > Date.now() - DAY);

const hasHad = (record: MatchingRecord, { id }: Alert) => record.alertsSent.some((sent) => sent.id === id);

/** Also true once she has had it, since a run that broke off may still owe her the push. */
export const mayAlert = (record: MatchingRecord, alert: Alert) =>
  record.wantsAlerts &&
  (hasHad(record, alert) ||
    recentAlerts(record).filter(({ limit }) => limit === alert.limit).length < DAILY_ALERT_LIMIT);

/** Each record is read again, so that her limit holds when several jobs are published at once. */
const writeNotices = (job: Job, alert: Alert, recipients: Recipient[]) =>
  inTransaction(async (transaction) => {
    const { id, kind, limit } = alert;
    const [contacts, records] = await Promise.all([
      openContacts(
        transaction,
        job.studioId,
        recipients.map((one) => one.id),
      ),
      readMany(
        readerOf(transaction),
        recipients.map((one) => matchingCollection.doc({ userId: one.id })),
      ),
    ]);

    return records
      .filter((record) => contacts.isOpen(record.id) && mayAlert(record, alert))
      .map((record) => {
        const classes = recipients.find((one) => one.id === record.id)?.classes ?? [];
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
export async function sendAlerts(job: Job, alert: Alert, recipients: Recipient[]) {
  for (const group of chunksOf(recipients, MAX_CONTACTS_AT_ONCE)) {
    const told = await writeNotices(job, alert, group);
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
