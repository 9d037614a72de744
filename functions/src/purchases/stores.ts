import type { Receipt } from '@/features/purchases/purchase.collection';
import { Refusal } from '@/services/failure.logic';

import { serviceKeys } from '../settings';
import { appleStore } from './apple-store';
import { googleStore } from './google-store';
import type { Store } from './store';

export function storeNamed(name: Receipt['store']): Store {
  const { apple, google } = serviceKeys();
  const store = name === 'apple' ? apple && appleStore(apple) : google && googleStore(google);
  if (!store) throw new Refusal('purchasesUnavailable');
  return store;
}
