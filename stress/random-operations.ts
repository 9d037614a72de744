import { readJob } from '@/dev/sample/documents';
import { CITIES } from '@/dev/sample/people';
import { weeklyAt } from '@/dev/sample/records';
import { subtract } from '@/engine/class-sets';
import { within } from '@/engine/classes';
import { classSetOf } from '@/engine/timetable';
import { block, dayOfWeek } from '@/tests/support/dates';
import { addApplication, addInstructor, addJob, addStudio, type Person } from '@/tests/support/world';
import { weeksFrom } from '@/utils/dates';
import { pickerFrom, seededRandom } from '@/utils/seeded-random';

import { audit } from './audit';
import { operations, tally, times } from './operations';

const AT_ONCE = 4;
const BATCHES_PER_AUDIT = 3;

/** The sites stand side by side, so that only their clocks differ: by an hour or two, and in when they change. */
const ZONES = ['Europe/London', 'Europe/Paris', 'Atlantic/Reykjavik', 'Africa/Cairo'];

export async function runRandomOperations(count: number, deletions: number) {
  const random = seededRandom(Number(process.env.SEED ?? 1));
  const pick = pickerFrom(random);
  const anyTimetable = () => weeklyAt([pick([1, 2]), pick([3, 4])], [pick(['09:00', '09:30', '10:30'])]);
  const anyWeeks = (lengths: number[]) => weeksFrom(dayOfWeek(pick([1, 2, 3, 4, 5, 6]), 1), pick(lengths));

  // With no travel gap, only the clash check stands between two overlapping hires.
  const instructors = await times(8, (index) =>
    addInstructor(`Teacher (${index})`, { availability: { gapMinutes: 0 } }),
  );
  const posts = await times(14, async (index) => {
    const name = `Studio (${index})`;
    const form = {
      ...block([], [], 6),
      title: name,
      timetable: anyTimetable(),
      place: { ...CITIES.london, zone: pick(ZONES) },
    };
    const offers = instructors.map((instructor) => ({ instructor, weekOff: anyWeeks([1]) }));

    const studio = await addStudio(name);
    const job = await addJob(studio, index % 3 === 0 ? { ...form, type: 'permanent', endDate: null } : form);
    const classes = classSetOf(job);
    for (const { instructor, weekOff } of offers)
      await addApplication(job, instructor, subtract(classes, within(classes, weekOff)));
    return { jobId: job.id, studio };
  });
  const blocks: [Person, Person][] = [];

  async function anyOperation(post = pick(posts), instructor = pick(instructors)) {
    const dice = random();
    const weeks = anyWeeks([1, 2]);
    const sides = pick<[Person, Person]>([
      [post.studio, instructor],
      [instructor, post.studio],
    ]);
    const [stage, timetable] = [pick(['new', 'interview', 'declined']), anyTimetable()];

    const job = await readJob(post.jobId);
    const some = within(classSetOf(job), weeks);
    if (dice < 0.1) return operations.hire(job, instructor);
    if (dice < 0.52) return operations.hire(job, instructor, some);
    if (dice < 0.65) return operations.release(job, instructor, some, sides[0]);
    if (dice < 0.75) return operations.move(job, instructor, stage);
    if (dice < 0.84) return operations.offerMore(job, instructor, classSetOf(job));
    if (dice < 0.89) return operations.edit(job, timetable);
    if (dice < 0.91) return operations.withdraw(job, instructor);

    const oldest = dice < 0.94 && blocks.shift();
    if (oldest) return operations.unblock(...oldest);
    blocks.push(sides);
    return Promise.all([operations.hire(job, instructor, some), operations.block(...sides)]);
  }

  /** Deletes one side of a pair, in the middle of operations on that pair. */
  function anyDeletion() {
    const [post, instructor] = [pick(posts), pick(instructors)];
    const leaver = tally.deletions % 2 === 0 ? post.studio : instructor;
    return Promise.all([
      operations.deleteAccount(leaver),
      times(AT_ONCE, () => anyOperation(post, instructor)),
    ]);
  }

  const batches = count / AT_ONCE;
  const batchesPerDeletion = Math.floor(batches / deletions);
  for (let batch = 1; batch <= batches; batch++) {
    await (batch % batchesPerDeletion === 0 ? anyDeletion() : times(AT_ONCE, () => anyOperation()));
    // A later release could hide a fault from the last audit.
    if (batch % BATCHES_PER_AUDIT === 0) await audit();
  }
}
