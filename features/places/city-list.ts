import type { CityList } from './city-search.logic';

// Required when first needed, since it is large. A dynamic import would need a connection on the web.
export const cityList = (): CityList => require('./data/cities.json');
