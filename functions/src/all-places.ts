import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import type { CityList } from '@/features/places/city-search.logic';

let places: CityList | undefined;

/** Read when first needed. The path holds both from this file and from the bundle in `lib/`. */
export const allPlaces = (): CityList =>
  (places ??= JSON.parse(
    gunzipSync(readFileSync(new URL('../data/places.json.gz', import.meta.url))).toString(),
  ));
