import { askServer } from '@/services/server-calls';

import { centreAmong, searchCities, searchCitiesCall, type CityList } from './city-search.logic';
import type { Place } from './place.logic';

// Required when first needed, since it is large. A dynamic import would need a connection on the web.
const largeCities = (): CityList => require('./data/cities.json');

export const searchLargeCities = (typed: string) => searchCities(largeCities(), typed);

export const searchAllCities = (typed: string) => askServer(searchCitiesCall, { typed });

/** Only a small place needs a connection. Null if the list no longer has it. */
export async function findCentre(place: Place) {
  const typed = `${place.city} ${place.country}`;
  return (
    centreAmong(searchLargeCities(typed), place) ?? centreAmong(await searchAllCities(typed), place) ?? null
  );
}
