import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { sampleJobForm } from '@/dev/sample/records';
import { createFit, tallyFit } from '@/engine/fit';
import { NO_CONFLICTS } from '@/engine/offers';
import { openClasses } from '@/engine/openings';
import { createSchedule } from '@/engine/schedule';
import { classSetOf } from '@/engine/timetable';
import { availabilityCollection } from '@/features/availability/availability.collection';
import { applicationsCollection } from '@/features/hiring/application.collection';
import { jobsCollection } from '@/features/jobs/job.collection';
import { newJobSchema } from '@/features/jobs/job.logic';
import { noticesCollection } from '@/features/notifications/notice.collection';
import { resumesCollection } from '@/features/profiles/resume.collection';
import { createRowParsers, schemaForList } from '@/services/row.logic';
import { COLLECTIONS, holds } from '@/tests/support/collections';
import { block } from '@/tests/support/dates';
import { jobRow } from '@/tests/support/jobs';

import released from '../cases/format-5.json';

const SAMPLES = {
  'availability/maya/acceptedConflicts/job': { ...NO_CONFLICTS, off: classSetOf(block([2], ['18:00'])) },
  ...released.firestore,
};

const sampleOf = (collection) => Object.entries(SAMPLES).find(([path]) => holds(collection, path))![1];

const AWKWARD_VALUES = [
  ...[
    '+275760-09-13',
    '-000001-01-01',
    '0000-00-00',
    '9999-12-31',
    '2999-01-01',
    '2027-02-30',
    '24:00',
    '99:99',
  ],
  ...['', '    ', 'constructor', '__proto__', 'Mars/Olympus', NaN, Infinity, -1, 0, 1e300, null, undefined],
  ...[[], [null], [[]], {}, { toString: 1 }, { length: 1e9 }],
];

function pathsIn(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, inner]) => [
    [name],
    ...pathsIn(inner).map((path) => [name, ...path]),
  ]);
}

function replaced(value, [name, ...rest]: string[], replacement: unknown) {
  if (name === undefined) return replacement;
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [name]: replaced(value?.[name], rest, replacement),
  });
}

/** The sample with each awkward value in each place, then with several places spoiled at random. */
function spoiled(sample: object) {
  const paths = pathsIn(sample);
  const anyValue = fc.oneof(fc.constantFrom(...AWKWARD_VALUES), fc.jsonValue());
  const damage = fc.array(fc.tuple(fc.constantFrom(...paths), anyValue), { maxLength: 4 });
  return [
    ...paths.flatMap((path) => AWKWARD_VALUES.map((value) => replaced(sample, path, value))),
    ...fc
      .sample(damage, 300)
      .map((changes) => changes.reduce((row, change) => replaced(row, ...change), sample)),
  ];
}

describe.each(COLLECTIONS)('%s', (_name, collection) => {
  it('has no schema that throws, whatever is stored or sent', () => {
    expect(() => {
      for (const row of spoiled(sampleOf(collection))) {
        collection.reader.safeParse(row);
        collection.writable?.schema.safeParse({ place: row, ...row });
      }
    }).not.toThrow();
  });

  it('reads a long list as it does a short one', () => {
    const compiled = schemaForList(collection.reader, 1000);
    // Zod hands back the same schema when it cannot compile it.
    expect(compiled).not.toBe(collection.reader);
    for (const row of spoiled(sampleOf(collection)))
      expect(compiled.safeParse(row).data).toEqual(collection.reader.safeParse(row).data);
  });

  it('reads past a field from a newer build', () => {
    const sample = sampleOf(collection);
    expect(collection.reader.parse({ ...sample, added: [{ later: true }] })).toEqual(
      collection.reader.parse(sample),
    );
  });
});

it('checks any job form without throwing', () => {
  const forms = spoiled(sampleJobForm(block([2], ['18:00'])));
  expect(() => forms.forEach((form) => newJobSchema.safeParse(form))).not.toThrow();
});

it('lets nothing through that the engine throws on', () => {
  const [job, availability] = [jobRow('job', block([2], ['18:00'])), sampleOf(availabilityCollection)];
  const readable = ({ reader }, sample: object) =>
    spoiled(sample).flatMap((row) => reader.safeParse(row).data ?? []);
  const judge = (one, hers) =>
    tallyFit(openClasses(one, Date.now()), createFit(createSchedule(hers, []))(one));

  expect(() => readable(jobsCollection, job).forEach((one) => judge(one, availability))).not.toThrow();
  expect(() =>
    readable(availabilityCollection, availability).forEach((hers) => judge(job, hers)),
  ).not.toThrow();
});

it.each([
  [
    resumesCollection,
    { apparatus: ['springboard', 'mat'] },
    { apparatus: ['mat'], displayName: 'Maya Okafor' },
  ],
  [resumesCollection, { bio: 'x'.repeat(5000), zone: 'Mars/Olympus' }, { bio: 'x'.repeat(5000) }],
  [jobsCollection, { type: 'cover', status: 'paused' }, { type: 'other', status: 'closed' }],
  [applicationsCollection, { stage: 'trial' }, { stage: 'other' }],
  [noticesCollection, { kind: 'coverNeeded' }, { kind: 'other' }],
])('reads choices and limits from a newer build (%#)', (collection, newer, read) => {
  expect(collection.reader.parse({ ...sampleOf(collection), ...newer })).toMatchObject(read);
});

it('tells a missing document from an unreadable one', () => {
  const { parseRow } = createRowParsers(vi.fn());
  const unknownZone = replaced(sampleOf(availabilityCollection), ['home', 'zone'], 'Mars/Olympus');
  expect(parseRow(availabilityCollection.reader, null)).toBeNull();
  expect(() => parseRow(availabilityCollection.reader, unknownZone)).toThrow('unreadable');
});
