import { weeklyAt } from '@/dev/sample/records';
import { within } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { block, dayOfWeek } from '@/tests/support/dates';
import { addApplication, addInstructor, addJob, addStudio, readJob } from '@/tests/support/world';
import { weeksFrom } from '@/utils/dates';
import { pickerFrom, seededRandom } from '@/utils/seeded-random';

import { auditBookings } from './audit';
import { operations, times } from './operations';

const AT_ONCE = 4;
const BATCHES_PER_AUDIT = 3;

export async function runRandomOperations(count: number) {
  const random = seededRandom(Number(process.env.SEED ?? 1));
  const pick = pickerFrom(random);
  const anyTimetable = () => weeklyAt([pick([1, 2]), pick([3, 4])], [pick(['09:00', '09:30', '10:30'])]);

  // With no travel gap, only the clash check stands between two overlapping hires.
  const instructors = await times(8, () => addInstructor('Maya', { availability: { gapMinutes: 0 } }));
  const posts = await times(14, async (index) => {
    const form = { ...block([], [], 6), timetable: anyTimetable() };
    const studio = await addStudio();
    const job = await addJob(studio, index % 3 === 0 ? { ...form, type: 'permanent', endDate: null } : form);
    await Promise.all(instructors.map((instructor) => addApplication(job, instructor)));
    return { jobId: job.id, studio };
  });

  async function anyOperation() {
    const [{ jobId, studio }, instructor, dice] = [pick(posts), pick(instructors), random()];
    const weeks = weeksFrom(dayOfWeek(pick([1, 2, 3, 4, 5, 6]), 1), pick([1, 2]));
    const [side, stage, timetable] = [
      pick([studio, instructor]),
      pick(['new', 'interview', 'declined']),
      anyTimetable(),
    ];
    const job = await readJob(jobId);
    const some = within(classSetOf(job), weeks);
    if (dice < 0.1) return operations.hire(job, instructor);
    if (dice < 0.55) return operations.hire(job, instructor, some);
    if (dice < 0.7) return operations.release(job, instructor, some, side);
    if (dice < 0.82) return operations.move(job, instructor, stage);
    if (dice < 0.93) return operations.offerAll(job, instructor);
    return dice < 0.98 ? operations.edit(job, studio, timetable) : operations.withdraw(job, instructor);
  }

  const faults: string[] = [];
  for (let batch = 1; batch <= count / AT_ONCE; batch++) {
    await times(AT_ONCE, anyOperation);
    // A later release could hide a fault from the last audit.
    if (batch % BATCHES_PER_AUDIT === 0) faults.push(...Object.values(await auditBookings()).flat());
  }
  return faults;
}
