import { beforeEach, describe, expect, it } from 'vitest';

import { CITIES } from '@/dev/sample/people';
import { weeklyAt } from '@/dev/sample/records';
import { classSetOf } from '@/engine/timetable';
import { CLOSED } from '@/features/jobs/job.logic';
import { listingCells } from '@/features/places/cells.logic';
import { resumeDraftSchema } from '@/features/profiles/resume.logic';
import { block, MONDAY } from '@/tests/support/dates';
import { OPEN_END } from '@/utils/dates';

import { EARLIER, JPEG, may, NOW, startOver, WRITTEN } from './setting';

type Changes = Record<string, object>;

const many = (count: number, item: unknown = 'x') => Array(count).fill(item);
const ELSEWHERE = listingCells(CITIES.sydney, ['mat', 'reformer']);

/** Each entry spoils the valid document in one way. */
const SPOILED: Record<string, [writer: string, Changes]> = {
  'settings/maya': [
    'maya',
    { 'a role': { role: 'studio' }, 'a switch that is text': { pushMessages: 'no' } },
  ],
  'resumes/maya': [
    'maya',
    {
      'another’s id': { userId: 'hannah' },
      'a forged time': { updatedAt: EARLIER },
      'an unknown field': { featured: true },
      'a blank name': { displayName: '   ' },
      'no headline': { headline: '' },
      'no apparatus': { apparatus: [], cells: listingCells(CITIES.london, []) },
      'no job type': { jobTypesWanted: [] },
      'a long bio': { bio: 'x'.repeat(2001) },
      '61 years': { yearsTeaching: 61 },
      '21 certifications': { certifications: many(21) },
      'a remote picture': { photoUrl: 'https://example.com/tracker.jpg' },
      'the cells of another city': { cells: ELSEWHERE },
    },
  ],
  'studios/north': [
    'north',
    {
      'a one-letter name': { name: 'N' },
      'a latitude that is text': { lat: '51' },
      'an SVG logo': { logoUrl: 'data:image/svg+xml;base64,AAAA' },
      'the cells of another city': { cells: ELSEWHERE },
    },
  ],
  'photos/maya': ['maya', { 'too many bytes': { image: JPEG + 'A'.repeat(700_000) } }],
  'jobs/open': [
    'north',
    {
      'a feature flag': { featured: true },
      'a feature expiry': { featuredUntil: EARLIER },
      'a forged publishing time': { publishedAt: new Date('2099-01-01') },
      'a forged creation time': { createdAt: EARLIER },
      'its own counts': { counts: { new: 9 } },
      'taken classes': { taken: classSetOf(block([2], ['18:00'])) },
      'another studio’s id': { studioId: 'rival' },
      'another name': { studioName: 'Famous Studio' },
      'a short description': { description: 'Short' },
      'an end before its start': { endDate: '2026-01-01', lastDate: '2026-01-01' },
      'no end, though temporary': { endDate: null, lastDate: OPEN_END },
      'a false search bound': { lastDate: OPEN_END },
      '101 weekly slots': { timetable: weeklyAt([2], many(101, '09:00')) },
      'the cells of another city': { cells: ELSEWHERE },
    },
  ],
  'applications/open_maya': [
    'maya',
    {
      'her own stage': { stage: 'hired' },
      'another studio': { studioId: 'rival' },
      'another applicant': { instructorId: 'hannah' },
      'a forged time': { createdAt: EARLIER },
      'a long note': { note: 'x'.repeat(1001) },
    },
  ],
  'availability/maya': [
    'maya',
    {
      'a radius of 101 km': { radiusKm: 101 },
      '1,001 dated entries': { timeOff: many(600), overrides: many(401) },
      'a reach beyond her trips': { reach: many(25) },
    },
  ],
  'threads/maya_north/messages/one': [
    'maya',
    {
      'another sender': { senderId: 'north' },
      'another thread’s id': { threadId: 'maya_rival' },
      'a forged time': { sentAt: EARLIER },
      'no text': { text: '' },
      'a long text': { text: 'x'.repeat(2001) },
    },
  ],
  'readMarkers/maya_north_maya': [
    'maya',
    { 'a time to come': { lastReadAt: new Date('2099-01-01') }, 'the other member': { userId: 'north' } },
  ],
  'blocks/maya_pest': [
    'maya',
    { 'another blocker': { blockerId: 'hannah' }, 'another target': { blockedId: 'north' } },
  ],
  'reports/one': ['maya', { 'another reporter': { reporterId: 'hannah' }, 'no reason': { reason: '' } }],
};

describe.each(Object.entries(SPOILED))('creating %s', (path, [writer, changes]) => {
  beforeEach(() => startOver({ [path]: null }));

  it.each(Object.entries(changes))('is refused with %s, and allowed without', async (_name, change) => {
    expect(await may(writer).set(path, { ...WRITTEN[path], ...change })).toBe(false);
    expect(await may(writer).set(path, WRITTEN[path])).toBe(true);
  });
});

describe('changing a document', () => {
  beforeEach(() => startOver());
  const [reworded, withdrawn] = [{ title: 'Reworded' }, { stage: 'withdrawn', stageChangedAt: NOW }];

  it.each<[string, string, string, object, object]>([
    ['features a job', 'north', 'jobs/open', reworded, { featured: true }],
    ['features a draft', 'north', 'jobs/draft', reworded, { featured: true }],
    ['bumps a job to the top', 'north', 'jobs/open', reworded, { publishedAt: NOW }],
    ['edits a published class away', 'north', 'jobs/open', reworded, { timetable: weeklyAt([3], ['18:00']) }],
    ['shortens a published job', 'north', 'jobs/open', reworded, { endDate: MONDAY, lastDate: MONDAY }],
    ['moves a published job’s zone', 'north', 'jobs/open', reworded, { zone: 'Europe/Paris' }],
    ['writes taken classes', 'north', 'jobs/open', CLOSED, { taken: [{ day: 2 }] }],
    ['turns a published job into a draft', 'north', 'jobs/open', CLOSED, { status: 'draft' }],
    ['moves her own stage', 'maya', 'applications/open_maya', withdrawn, { stage: 'shortlisted' }],
    [
      'forges the time of a withdrawal',
      'maya',
      'applications/open_maya',
      withdrawn,
      { stageChangedAt: EARLIER },
    ],
    ['unpublishes a résumé with a draft', 'maya', 'resumes/maya', { updatedAt: NOW }, { status: 'draft' }],
    [
      'moves a read marker back',
      'maya',
      'readMarkers/maya_north_maya',
      { lastReadAt: NOW },
      { lastReadAt: new Date(0) },
    ],
  ])('is refused when it %s', async (_name, writer, path, allowed, spoiler) => {
    expect(await may(writer).update(path, { ...allowed, ...spoiler })).toBe(false);
    expect(await may(writer).update(path, allowed)).toBe(true);
  });

  it.each(['x', 'あ', 'ب', '🤸'])('accepts the longest text of %s that the form does', async (letter) => {
    const fits = (count: number) => resumeDraftSchema.shape.bio.safeParse(letter.repeat(count)).success;
    expect(
      await may('maya').update('resumes/maya', {
        bio: letter.repeat(fits(2000) ? 2000 : 1000),
        updatedAt: NOW,
      }),
    ).toBe(true);
  });
});
