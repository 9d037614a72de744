import fc from 'fast-check';
import { expect, it } from 'vitest';

import { changesToCalendar, keyIn, notesFor } from './booking-events.logic';

const NOW = 100;
const KEYS = ['a', 'b', 'c', 'd'];
const eventFor = (key: string) => ({ key, title: key, location: '', zone: 'UTC', start: 200, end: 250 });

const anyWanted = fc.subarray(KEYS).map((keys) => keys.map(eventFor));
const anyFound = fc.array(
  fc.record({
    key: fc.constantFrom(...KEYS),
    calendarId: fc.constantFrom('home', 'work'),
    title: fc.constantFrom('a', 'old'),
    location: fc.constant(''),
    start: fc.constantFrom(200, 300),
    end: fc.constant(250),
  }),
);

function synced(wanted, found, targetId: string | null, isWriter = true) {
  const { create, update, remove } = changesToCalendar(wanted, found, { targetId, isWriter, now: NOW });
  const kept = found.filter((event) => !remove.includes(event));
  return [
    ...kept.map((event) => ({ ...event, ...update.find(([changed]) => changed === event)?.[1] })),
    ...create.map((event) => ({ ...event, calendarId: targetId })),
  ];
}

it('leaves one right event for each class, from any state, and then changes nothing', () => {
  fc.assert(
    fc.property(anyWanted, anyFound, (wanted, found) => {
      const after = synced(wanted, found, 'home').sort((a, b) => a.key.localeCompare(b.key));
      expect(after).toMatchObject(wanted.map(({ zone, ...event }) => ({ ...event, calendarId: 'home' })));
      expect(changesToCalendar(wanted, after, { targetId: 'home', isWriter: true, now: NOW })).toEqual({
        create: [],
        update: [],
        remove: [],
      });
    }),
  );
});

it('on a phone that another has replaced, adds nothing and undoes nothing of the other’s', () => {
  fc.assert(
    fc.property(anyWanted, anyFound, fc.constantFrom('home', 'work'), (wanted, found, ownTarget) => {
      const written = synced(wanted, found, 'home');
      expect(synced(wanted, written, ownTarget, false)).toEqual(written);
      expect(synced(wanted, [], ownTarget, false)).toEqual([]);
      expect(synced([], found, ownTarget, false)).toEqual([]);
    }),
  );
});

it('leaves a class that has started as her record', () => {
  const past = { ...eventFor('a'), calendarId: 'home', start: NOW };
  expect(synced([], [past], null)).toEqual([past]);
});

it('knows its own events under her own notes, and no other account’s', () => {
  const notes = `Bring socks<br>${notesFor('maya', 'job-1.2027-03-03T18:00')} Gate 4`;
  expect([keyIn(notes, 'maya'), keyIn(notes, 'may'), keyIn(null, 'maya')]).toEqual([
    'job-1.2027-03-03T18:00',
    null,
    null,
  ]);
});
