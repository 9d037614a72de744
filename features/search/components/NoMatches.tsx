import type { PropsWithChildren } from 'react';

import { EmptyState } from '@/components/patterns/EmptyState';
import { Button } from '@/components/primitives/Button';
import type { Origin } from '@/features/places/use-origin';
import { text } from '@/localization';

import { resetFilters, setFilters, useFilters } from '../filters-store';
import type { TypedWords } from '../use-typed-words';

type Props = PropsWithChildren<{
  title: string;
  body: string;
  origin: Origin;
  search: TypedWords;
  /** A name is looked for everywhere, whatever the filters. */
  searchesNames?: boolean;
}>;

/** Says where it looked, and offers the wider world. The children invite people. */
export function NoMatches({ title, body, origin, search, searchesNames, children }: Props) {
  const circle = origin.circle(useFilters().radiusKm);
  const words = text.filters;

  function reset() {
    search.onChange('');
    resetFilters();
  }

  if (searchesNames && search.words.length > 0)
    return (
      <EmptyState icon="search-outline" {...words.noSuchName}>
        {children}
      </EmptyState>
    );

  return (
    <EmptyState
      icon="search-outline"
      title={title}
      body={circle ? words.nothingNear(circle.radiusKm, origin.city) : body}
    >
      {circle && (
        <Button
          icon="earth-outline"
          label={words.searchWorldwide}
          onPress={() => setFilters({ radiusKm: null })}
        />
      )}
      <Button look={circle ? 'bare' : 'filled'} label={words.reset} onPress={reset} />
      {children}
    </EmptyState>
  );
}
