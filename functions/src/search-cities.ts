import { ROLES } from '@/features/account/account.logic';
import { searchCities, searchCitiesCall } from '@/features/places/city-search.logic';

import { allPlaces } from './all-places';
import { handler } from './calls';

export const findCities = handler(searchCitiesCall, ROLES, async ({ typed }) =>
  searchCities(allPlaces(), typed),
);
