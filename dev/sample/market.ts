import { APPARATUS } from '@/constants/teaching';
import type { Rate } from '@/engine/pay';
import type { Dated } from '@/engine/timetable';
import { HOUR_PRESETS, PRESET_NAMES, withWindows } from '@/features/availability/hours.logic';
import type { JobForm } from '@/features/jobs/job.collection';
import type { Pay } from '@/features/pay/rate.logic';
import type { Place } from '@/features/places/place.logic';
import { firstSiteAt, placeAtSite, type Site, type SiteForm } from '@/features/profiles/site.logic';
import { currencyOf } from '@/utils/currencies';
import { addDays, DAY, weekdayOf, WEEKDAYS, weeksFrom } from '@/utils/dates';
import { pickerFrom, seededRandom } from '@/utils/seeded-random';

import { CITIES, SAMPLE_INSTRUCTORS, SAMPLE_SIGN_INS, SAMPLE_STUDIOS } from './people';
import { availabilityRecord, jobRecord, resumeRecord, weeklyAt } from './records';

const random = seededRandom(7);
const pick = pickerFrom(random);

const HEADLINES = [
  'Comprehensive teacher, pre- and postnatal',
  'Classical teacher with a dance background',
  'Athletic reformer classes',
  'Rehabilitation and back care',
  'Patient with beginners, precise with everyone',
  'Privates and small groups',
];
const SCHOOLS = [
  'STOTT PILATES®',
  'BASI Pilates',
  'Polestar Pilates',
  'Body Control Pilates',
  'Balanced Body',
];
const RATES_BY_COUNTRY: Record<string, number[]> = {
  GB: [3800, 4200, 4550, 5000],
  PT: [2800, 3200],
  US: [6000, 7500],
  AU: [7000],
  CH: [8000],
};
const STREETS = ['Canal Street', 'Market Row', 'Chapel Lane', 'Garden Walk'];

const UXBRIDGE: SiteForm = {
  id: 'uxbridge',
  name: 'Uxbridge',
  address: '4 Windsor Street',
  place: { ...CITIES.london, lat: 51.5459, lng: -0.4795, positionFrom: 'pasted' },
  arrivalNotes: 'Park behind the library. The key safe is by the side door, code 2580.',
};

/** Most jobs have a rate. The others give their pay in words. */
function samplePay(country: string, index: number): Pay {
  const amount = pick(RATES_BY_COUNTRY[country] ?? []);
  if (index === 4) return { rate: null, payText: 'Half of each session’s fee' };
  const rate: Rate = { amount, currency: currencyOf(country), per: index === 3 ? 'hour' : 'class' };
  return { rate, payText: index === 1 ? 'plus a bonus for full classes' : '' };
}

type JobKind = Pick<JobForm, 'title' | 'type' | 'apparatus'> & {
  days: number[];
  times: string[];
  weeks: number | null;
};

/** No days means one date; no times means times to be agreed. */
const JOB_KINDS: JobKind[] = [
  {
    title: 'Parental leave cover, evenings',
    type: 'temporary',
    apparatus: ['reformer'],
    days: [2, 4],
    times: ['18:00', '19:00'],
    weeks: 8,
  },
  {
    title: 'Weekend reformer teacher',
    type: 'permanent',
    apparatus: ['reformer'],
    days: [6],
    times: ['09:00', '10:00', '11:00'],
    weeks: null,
  },
  {
    title: 'Early class cover',
    type: 'temporary',
    apparatus: ['reformer'],
    days: [],
    times: ['07:00'],
    weeks: null,
  },
  {
    title: 'Lunchtime mat series',
    type: 'seasonal',
    apparatus: ['mat'],
    days: [1, 3],
    times: ['12:00'],
    weeks: 12,
  },
  {
    title: 'Private sessions, full apparatus',
    type: 'permanent',
    apparatus: ['cadillac', 'chair', 'barrel'],
    days: [],
    times: [],
    weeks: null,
  },
  {
    title: 'Morning tower classes',
    type: 'seasonal',
    apparatus: ['tower'],
    days: [2, 5],
    times: ['09:30', '10:30'],
    weeks: 10,
  },
  {
    title: 'Holiday cover',
    type: 'temporary',
    apparatus: ['mat', 'reformer'],
    days: [1, 5],
    times: ['17:30', '18:30'],
    weeks: 2,
  },
  {
    title: 'Beginners’ course',
    type: 'seasonal',
    apparatus: ['reformer'],
    days: [3],
    times: ['19:30'],
    weeks: 6,
  },
  {
    title: 'Evening cover',
    type: 'temporary',
    apparatus: ['mat'],
    days: [],
    times: ['18:15', '19:15'],
    weeks: null,
  },
  {
    title: 'Sunrise reformer',
    type: 'permanent',
    apparatus: ['reformer'],
    days: [4],
    times: ['06:30', '07:30'],
    weeks: null,
  },
  {
    title: 'Postnatal mat classes',
    type: 'seasonal',
    apparatus: ['mat'],
    days: [4],
    times: ['11:00'],
    weeks: 8,
  },
];

function datesOfKind({ days, times, weeks }: JobKind, startDate: string): Dated {
  if (times.length === 0) return { startDate: null, endDate: null, timetable: null };
  if (days.length === 0)
    return { startDate, endDate: startDate, timetable: weeklyAt([weekdayOf(startDate)], times) };
  return {
    startDate,
    endDate: weeks ? weeksFrom(startDate, weeks).to : null,
    timetable: weeklyAt(days, times),
  };
}

const nudged = (degrees: number) => Number((degrees + (random() - 0.5) / 8).toFixed(3));

function sitesOf(studioId: string, city: Place, index: number): SiteForm[] {
  const first = {
    ...firstSiteAt({ ...city, lat: nudged(city.lat), lng: nudged(city.lng), positionFrom: 'phone' }),
    address: `${12 + 7 * index} ${STREETS[index % STREETS.length]}`,
    arrivalNotes: `Door code ${1937 + 211 * index}. The studio is on the first floor.`,
  };
  return studioId === SAMPLE_SIGN_INS.studio.id ? [{ ...first, name: 'Riverside' }, UXBRIDGE] : [first];
}

export const sampleStudios = SAMPLE_STUDIOS.map(({ id, name, place }, index) => ({
  id,
  name,
  place,
  sites: sitesOf(id, place, index),
  about: `A neighbourhood studio in ${place.city} with ${pick([6, 8, 10])} reformers, a room for privates and a loyal morning crowd.`,
  apparatus: [...APPARATUS],
  website: `${id}.example.com`,
}));

export const sampleJobs = (today: string) =>
  sampleStudios.flatMap((studio, studioIndex) =>
    Array.from({ length: studio.place.country === 'GB' ? 7 : 3 + (studioIndex % 2) }, (_, index) => {
      const kind = JOB_KINDS[(3 * studioIndex + index) % JOB_KINDS.length] as JobKind;
      const form = {
        title: kind.title,
        type: kind.type,
        apparatus: kind.apparatus,
        ...datesOfKind(kind, addDays(today, studioIndex === 0 ? 1 : 1 + Math.floor(random() ** 2 * 35))),
        place: placeAtSite(studio.sites.at(index === 6 ? -1 : 0) as Site),
        ...samplePay(studio.place.country, index),
        description: `${studio.name} is looking for a warm, well-prepared teacher for mixed-level clients. We handle bookings and set-up. You bring your own insurance and a recognised certification.`,
      };
      return {
        id: `${studio.id}-${index}`,
        record: jobRecord(studio, form, new Date(Date.now() - Math.floor(random() * 14 * DAY))),
      };
    }),
  );

export const sampleInstructors = (today: string) =>
  SAMPLE_INSTRUCTORS.map(({ id, name, place }, index) => {
    const yearsTeaching = 2 + Math.floor(random() * 14);
    const year = Number(today.slice(0, 4)) - yearsTeaching;
    const resume = resumeRecord(id, {
      displayName: name,
      place,
      yearsTeaching,
      headline: pick(HEADLINES),
      bio: `I have taught in ${place.city} since ${year}. My classes are calm, clear and harder than they look.`,
      apparatus: APPARATUS.filter(
        (piece, position) => position < 2 || (index === 0 ? piece === 'tower' : random() < 0.55),
      ),
      classTypes: ['group', 'private'],
      certifications: [{ name: 'Mat and Reformer', body: pick(SCHOOLS), year }],
      languages: ['English', pick(['French', 'Spanish', 'Portuguese', 'German'])],
      history: [{ studio: pick(SAMPLE_STUDIOS).name, role: 'Teacher', from: `${year}-09-01`, to: null }],
      relocate: index % 4 === 1,
      insuranceExpires: index % 4 === 2 ? null : addDays(today, index % 3 === 0 ? 30 : 200 + index),
      firstAidExpires: index % 2 === 1 ? addDays(today, 400 + index) : null,
    });
    const hours = withWindows(
      [],
      WEEKDAYS.filter(() => random() < 0.8),
      HOUR_PRESETS[pick(PRESET_NAMES)],
    );
    return { id, resume, availability: index % 5 === 4 ? null : availabilityRecord({ home: place, hours }) };
  });
