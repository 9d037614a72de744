import type { Person } from '@/tests/support/world';

import type { StoredData } from './stored-data';

export function findAcrossBlock({ blocks, notices, bookings, applications, viewers, regulars }: StoredData) {
  return blocks.flatMap((block) => {
    const joins = (a: unknown, b: unknown) =>
      [a, b].includes(block.blockerId) && [a, b].includes(block.blockedId);
    const crossings = [
      ...notices
        .filter((notice) => joins(notice.senderId, notice.parentId) && notice.createdMs > block.createdMs)
        .filter((notice) => notice.kind !== 'released' || notice.senderId !== block.blockerId),
      ...[...bookings, ...regulars].filter((link) => joins(link.studioId, link.instructorId)),
      ...applications
        .filter((application) => joins(application.studioId, application.instructorId))
        .filter(
          ({ blocked, stage, stageChangedAt }) =>
            !blocked || (stage !== 'withdrawn' && stageChangedAt.toMillis() > block.createdMs),
        ),
      ...viewers.filter((viewer) => joins(viewer.id, viewer.parentId)),
    ];
    return crossings.map(({ id }) => `${id} crosses the block ${block.id}.`);
  });
}

/** Each person's name is unique, and is also in the titles of their jobs. */
export function findLeftAfterDeletion(data: StoredData, deleted: Person[]) {
  return deleted.flatMap(({ id, name }) => {
    const left = [
      ...Object.values(data)
        .flat()
        .filter((stored) => JSON.stringify(stored).includes(name)),
      ...[...data.profiles, ...data.viewers, ...data.notices].filter((stored) =>
        [stored.id, stored.parentId].includes(id),
      ),
      ...[...data.bookings, ...data.regulars, ...data.asks, ...data.requests].filter((link) =>
        [link.studioId, link.instructorId].includes(id),
      ),
      ...data.applications.filter((application) => application.instructorId === id),
      ...data.jobs.filter(
        (job) => job.studioId === id && (job.status !== 'closed' || !Number.isInteger(job.lat)),
      ),
    ];
    return left.map((stored) => `${stored.id} is left after the deletion of ${id}.`);
  });
}
