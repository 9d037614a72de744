import type { Apparatus, JobType } from '@/constants/teaching';
import type { Around } from '@/features/places/use-origin';
import { createAccountStore } from '@/services/account-storage';

export type Filters = {
  around: Around;
  /** Null means worldwide. */
  radiusKm: number | null;
  type: JobType | null;
  country: string | null;
  /** Its first day. */
  month: string | null;
  apparatus: Apparatus | null;
  certification: string;
  relocates: boolean;
  fitsOnly: boolean;
  hideUnderpaid: boolean;
};

export const NEARBY_KM = 50;

const NEARBY: Filters = {
  around: 'phone',
  radiusKm: NEARBY_KM,
  type: null,
  country: null,
  month: null,
  apparatus: null,
  certification: '',
  relocates: false,
  fitsOnly: false,
  hideUnderpaid: false,
};

export const useFilters = createAccountStore('filters', NEARBY);

export const setFilters = (changes: Partial<Filters>) => void useFilters.setState(changes);

/** Someone who has gone back to measuring from home stays there. */
export const resetFilters = () =>
  setFilters({ ...NEARBY, ...(useFilters.getState().around === 'home' && { around: 'home' }) });
