import { EmptyState } from '@/components/patterns/EmptyState';
import { Button } from '@/components/primitives/Button';
import { text } from '@/localization';

import { resetFilters } from '../filters-store';

export function NoMatches(wording: { title: string; body: string }) {
  return (
    <EmptyState icon="search-outline" {...wording}>
      <Button label={text.filters.reset} onPress={resetFilters} />
    </EmptyState>
  );
}
