const moment = require('moment-timezone');
require('moment-timezone/moment-timezone-utils');

/** Every zone, from the app's first date to thirty years after this build: a fifth of the whole table. */
module.exports = () =>
  moment.tz.filterLinkPack(
    {
      version: moment.tz.dataVersion,
      zones: moment.tz.names().map((name) => moment.tz.zone(name)),
      links: [],
      countries: [],
    },
    1999,
    new Date().getFullYear() + 30,
  );
