import type { Place } from '@/features/places/place.logic';
import { fold } from '@/utils/fold';

export const SAMPLE_PASSWORD = 'pilates-demo';

export const SAMPLE_SIGN_INS = {
  instructor: { id: 'maya-okafor', email: 'instructor@example.com' },
  studio: { id: 'northlight-pilates', email: 'studio@example.com' },
};

export const CITIES = {
  london: { city: 'London', country: 'GB', lat: 51.509, lng: -0.126, zone: 'Europe/London' },
  lisbon: { city: 'Lisbon', country: 'PT', lat: 38.717, lng: -9.133, zone: 'Europe/Lisbon' },
  newYork: { city: 'New York City', country: 'US', lat: 40.714, lng: -74.006, zone: 'America/New_York' },
  losAngeles: { city: 'Los Angeles', country: 'US', lat: 34.052, lng: -118.244, zone: 'America/Los_Angeles' },
  sydney: { city: 'Sydney', country: 'AU', lat: -33.868, lng: 151.207, zone: 'Australia/Sydney' },
  basel: { city: 'Basel', country: 'CH', lat: 47.558, lng: 7.573, zone: 'Europe/Zurich' },
} satisfies Record<string, Place>;

const { london, lisbon, newYork, losAngeles, sydney, basel } = CITIES;
const livingIn = (place: Place, names: string) =>
  names.split(', ').map((name) => ({ id: fold(name).replaceAll(' ', '-'), name, place }));

export const SAMPLE_STUDIOS = [
  ...livingIn(
    london,
    'Northlight Pilates, The Spring Room, Canal Street Reformer, Primrose Movement, Hundred & Co',
  ),
  ...livingIn(london, 'Studio Teaser, Common Ground Pilates, Arch and Curl'),
  ...livingIn(lisbon, 'Estúdio Maré, Alfama Pilates'),
  ...livingIn(newYork, 'Eighth Avenue Method, Greenpoint Reformer'),
  ...livingIn(losAngeles, 'Echo Park Pilates'),
  ...livingIn(sydney, 'Saltwater Studio'),
  ...livingIn(basel, 'Pilates am Rhein'),
];

export const SAMPLE_INSTRUCTORS = [
  ...livingIn(
    london,
    'Maya Okafor, Hannah Lindqvist, Priya Raman, Tom Ellery, Chloé Marchand, Yuki Tanaka, Aisha Rahman, Grace Whitlock',
  ),
  ...livingIn(
    london,
    'Marta Kowalska, Daniel Osei, Freya Dunmore, Lucía Navarro, Niamh Costello, Zoe Papadaki, Imogen Hart, Leila Haddad',
  ),
  ...livingIn(london, 'Oliver Brandt, Sofia Ricci, Esme Calloway, Jun Park, Tessa van Dijk, Ruth Abebe'),
  ...livingIn(lisbon, 'Inês Carvalho, João Figueira, Beatriz Lobo, Marina Teles'),
  ...livingIn(newYork, 'Dana Feldman, Marcus Reed, Camila Ortiz, Jo Nakamura, Renée Baptiste'),
  ...livingIn(losAngeles, 'Skye Morrison, Elena Vasquez, Kai Thompson'),
  ...livingIn(sydney, 'Matilda Shaw, Linh Tran, Georgia Pappas, Ben Calder'),
  ...livingIn(basel, 'Annika Müller, Léa Girard'),
];
