import { z } from 'zod';

import { searchCities } from '@/features/places/city-search.logic';
import { allPlaces } from '@/functions/src/all-places';

export const placeCaseSchema = z.object({ typed: z.string() });

export const answerPlaces = ({ typed }: z.infer<typeof placeCaseSchema>) =>
  searchCities(allPlaces(), typed)
    .slice(0, 5)
    .map(({ city, country, lat, lng }) => ({ city, country, lat, lng }));
