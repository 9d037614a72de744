import { APPARATUS } from '@/constants/teaching';
import type { Rate } from '@/engine/pay';
import type { Dated } from '@/engine/timetable';
import { HOUR_PRESETS, PRESET_NAMES, withWindows } from '@/features/availability/hours.logic';
import type { Pay } from '@/features/pay/rate.logic';
import type { Place } from '@/features/places/place.logic';
import { firstSiteAt, placeAtSite, type Site, type SiteForm } from '@/features/profiles/site.logic';
import { currencyOf } from '@/utils/currencies';
import { addDays, DAY, weekdayOf, WEEKDAYS, weeksFrom } from '@/utils/dates';
import { pickerFrom, seededRandom } from '@/utils/seeded-random';

import { JOB_KINDS, type JobKind } from './job-kinds';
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
const ABOUTS = [
  'A neighbourhood studio with a room for privates and a loyal morning crowd.',
  'Classical apparatus in a converted workshop. Classes never pass six people.',
  'Twelve reformers, good music and clients who book weeks ahead.',
  'We share a building with a physiotherapy clinic, and many clients come from there.',
  'Owned by two former dancers, with a monthly workshop that is free for our teachers.',
];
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
  about: ABOUTS[index % ABOUTS.length] ?? '',
  apparatus: [...APPARATUS],
  website: `${id}.example.com`,
}));

export const sampleJobs = (today: string) =>
  sampleStudios.flatMap((studio, studioIndex) =>
    Array.from({ length: studio.place.country === 'GB' ? 7 : 3 + (studioIndex % 2) }, (_, index) => {
      const turn = 3 * studioIndex + index;
      const kind = JOB_KINDS[turn % JOB_KINDS.length] as JobKind;
      const variant =
        studioIndex === 0 ? 0 : (studioIndex + Math.floor(turn / JOB_KINDS.length)) % kind.titles.length;
      const form = {
        title: studio.place.country === 'PT' ? kind.inPortuguese : kind.titles[variant],
        type: kind.type,
        apparatus: kind.apparatus,
        ...datesOfKind(kind, addDays(today, studioIndex === 0 ? 1 : 1 + Math.floor(random() ** 2 * 35))),
        place: placeAtSite(studio.sites.at(index === 6 ? -1 : 0) as Site),
        ...samplePay(studio.place.country, index),
        description: `${kind.description} ${studio.about}`,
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
      relocate: index === 0 || index % 4 === 1,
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
