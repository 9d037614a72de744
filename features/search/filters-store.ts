import type { Apparatus, JobType } from '@/constants/teaching';
import { createAccountStore } from '@/services/account-storage';

export type Filters = {
  /** Null means worldwide. */
  radiusKm: number | null;
  type: JobType | null;
  country: string | null;
  apparatus: Apparatus | null;
  certification: string;
  fitsOnly: boolean;
  hideUnderpaid: boolean;
};

const NO_FILTERS: Filters = {
  radiusKm: null,
  type: null,
  country: null,
  apparatus: null,
  certification: '',
  fitsOnly: false,
  hideUnderpaid: false,
};

export const useFilters = createAccountStore('filters', NO_FILTERS);

export const setFilters = (changes: Partial<Filters>) => void useFilters.setState(changes);
export const resetFilters = () => setFilters(NO_FILTERS);
