import { setTimeout } from 'node:timers/promises';

import { STAGES } from '@/features/hiring/application.collection';
import { MINUTE } from '@/utils/dates';

import { auditBookings } from './audit-bookings';
import { findAcrossBlock, findLeftAfterDeletion } from './audit-safety';
import { deletedPeople } from './operations';
import { readStoredData, type StoredData } from './stored-data';

/** How long the triggers get to catch up, on a busy machine. */
const SETTLING_TIME = 3 * MINUTE;

/** What all the audits of this run have found. */
export const findings = {
  doubleBooked: new Set<string>(),
  outsideOffer: new Set<string>(),
  acrossBlock: new Set<string>(),
  leftAfterDeletion: new Set<string>(),
  inconsistent: new Set<string>(),
};

function record(found: Partial<Record<keyof typeof findings, string[]>>) {
  for (const [name, faults] of Object.entries(found)) {
    for (const fault of faults) findings[name as keyof typeof findings].add(fault);
  }
}

function findWrongCounts({ jobs, applications }: StoredData) {
  const count = (jobId: string, stage: string) =>
    applications.filter((one) => one.jobId === jobId && one.stage === stage && !one.blocked).length;
  return jobs
    .filter((job) => STAGES.some((stage) => (job.counts[stage] ?? 0) !== count(job.id, stage)))
    .map((job) => `The counts of ${job.id} disagree with its applications.`);
}

/** Waits for the triggers to do their part, then records what is still wrong. A double booking counts at any moment. */
export async function audit() {
  const failedAlready = Object.values(findings).some((found) => found.size > 0);
  const deadline = Date.now() + (failedAlready ? 0 : SETTLING_TIME);
  for (;;) {
    const data = await readStoredData();
    const { doubleBooked, ...ofBookings } = auditBookings(data);
    record({ doubleBooked });

    const ofTriggers = {
      acrossBlock: findAcrossBlock(data),
      leftAfterDeletion: findLeftAfterDeletion(data, deletedPeople),
      inconsistent: findWrongCounts(data),
    };
    if (Object.values(ofTriggers).flat().length === 0 || Date.now() >= deadline) {
      record(ofBookings);
      return record(ofTriggers);
    }
    await setTimeout(300);
  }
}
