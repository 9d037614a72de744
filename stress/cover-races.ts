import { setTimeout } from 'node:timers/promises';

import type { CoverRequest } from '@/features/cover/cover.collection';
import { bookingsCollection } from '@/features/hiring/booking.collection';
import { cancelCover } from '@/functions/src/cover/manage-request';
import { matching } from '@/functions/src/database';
import { removeRegular } from '@/functions/src/regulars/membership';
import { addRegulars, addRequest, readRequest, take, type Requested } from '@/tests/support/cover';
import { addApplication, addInstructor, addStudio, type Person } from '@/tests/support/world';
import { MINUTE } from '@/utils/dates';

import { attempt, operations, times } from './operations';

const SETTLING_TIME = 3 * MINUTE;

type Race = Requested & { studio: Person; regulars: Person[] };

async function lineUp(regularCount: number): Promise<Race> {
  const [studio, regulars] = [await addStudio(), await times(regularCount, () => addInstructor())];
  await addRegulars(studio, ...regulars);
  return { studio, regulars, ...(await addRequest(studio)) };
}

const LOSING_ANSWERS = ['alreadyCovered', 'requestCancelled', 'notRegular'] as const;

async function sayYes(race: Race, regular: Person) {
  return (await attempt(regular.id, take(race, regular), [...LOSING_ANSWERS])) === 'booked';
}

/** What must be stored once the triggers have run. */
type Ending = { teacher: Person | null; status?: CoverRequest['status'] };

async function endsAs({ request, job }: Race, { teacher, status }: Ending) {
  for (const deadline = Date.now() + SETTLING_TIME; Date.now() < deadline; await setTimeout(300)) {
    const bookings = await matching(bookingsCollection, { jobId: job.id }).get();
    const now = await readRequest(request.id);
    const teachers = bookings.docs.map((booking) => booking.get('instructorId'));
    if (teachers.length > 1) return false;
    const agrees = teachers[0] === teacher?.id && now.job.taken.length === teachers.length;
    if (agrees && (!status || now.request.status === status)) return true;
  }
  return false;
}

/** Starts her yes and its rival together. */
type Racer = <Result>(rival: () => Promise<Result>) => Promise<[booked: boolean, Result]>;

/** Each races one regular's yes, and says what must follow from who won. Null if the two answers contradict each other. */
const RIVALS: Record<string, (race: Race, regular: Person, against: Racer) => Promise<Ending | null>> = {
  async 'a cancellation'({ request, studio }, regular, against) {
    const [booked, answer] = await against(() =>
      attempt(
        studio.id,
        cancelCover.run({ requestId: request.id }, studio).then(() => 'cancelled'),
        ['alreadyCovered'],
      ),
    );
    if (booked === (answer === 'cancelled')) return null;
    return booked ? { teacher: regular, status: 'covered' } : { teacher: null, status: 'cancelled' };
  },
  async 'a hire'({ job }, regular, against) {
    const stranger = await addInstructor();
    await addApplication(job, stranger);
    const [booked, hired] = await against(() => operations.hire(job, stranger));
    return booked === hired ? null : { teacher: booked ? regular : stranger, status: 'covered' };
  },
  async 'a block'({ studio }, regular, against) {
    await against(() => operations.block(studio, regular));
    return { teacher: null };
  },
  async 'removal from the list'(race, regular, against) {
    const [booked] = await against(() => removeRegular.run({ otherId: regular.id }, race.studio));
    if (booked) return { teacher: regular, status: 'covered' };
    return (await sayYes(race, regular)) ? null : { teacher: null, status: 'open' };
  },
};

/** How long the rival waits, in milliseconds. Below zero, the yes does. Each side wins some. */
const LEADS = [0, 40, -40, 15, 120];

export async function runCoverRaces(width: number, rounds: number) {
  const wrong: string[] = [];
  let coverRaces = 0;
  const record = (name: string, isRight: boolean) => {
    coverRaces++;
    if (!isRight) wrong.push(`The cover race of ${name} ended wrongly.`);
  };

  for (let round = 0; round < rounds; round++) {
    const crowd = await lineUp(width);
    const answers = await Promise.all(crowd.regulars.map((regular) => sayYes(crowd, regular)));
    const [winner = null, second] = crowd.regulars.filter((_regular, index) => answers[index]);
    record(
      `${width} regulars`,
      winner !== null && !second && (await endsAs(crowd, { teacher: winner, status: 'covered' })),
    );

    const lead = LEADS[round % LEADS.length] ?? 0;
    for (const [name, run] of Object.entries(RIVALS)) {
      const race = await lineUp(1);
      const regular = race.regulars[0] as Person;
      const ending = await run(race, regular, (rival) =>
        Promise.all([
          setTimeout(Math.max(0, -lead)).then(() => sayYes(race, regular)),
          setTimeout(Math.max(0, lead)).then(rival),
        ]),
      );
      console.error(`A yes against ${name}: ${ending?.teacher === regular ? 'booked' : 'not booked'}`);
      record(`a yes against ${name}`, ending !== null && (await endsAs(race, ending)));
    }
  }
  return { coverRaces, wrong };
}
