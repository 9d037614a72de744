// Rebuilds utils/data/zones.json. Run `npm run build:zones` after updating moment-timezone.
import moment from 'moment-timezone';
import 'moment-timezone/moment-timezone-utils.js';
import { writeFileSync } from 'node:fs';

// A job may be dated earlier, but no class that old was ever open or booked.
const FIRST_YEAR = 2024;
const YEARS_AHEAD = 30;

const everyZone = {
  version: moment.tz.dataVersion,
  zones: moment.tz.names().map((name) => moment.tz.zone(name)),
  links: [],
  countries: [],
};

writeFileSync(
  'utils/data/zones.json',
  JSON.stringify(moment.tz.filterLinkPack(everyZone, FIRST_YEAR, new Date().getFullYear() + YEARS_AHEAD)),
);
