import { useState } from 'react';

import { SearchField } from '@/components/fields/SearchField';
import { AppText } from '@/components/primitives/AppText';
import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import { countryName } from '@/features/places/areas.logic';
import type { Origin } from '@/features/places/use-origin';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';

import { setFilters, useFilters } from '../filters-store';
import type { TypedWords } from '../use-typed-words';
import { FilterSheet, radiusLabel, type OptionalFilter } from './FilterSheet';

type Props = {
  origin: Origin;
  offered: OptionalFilter[];
  search: TypedWords;
  searchLabel: string;
  /** A name is looked for everywhere, whatever the filters. */
  searchesNames?: boolean;
};

export function FilterBar({ origin, offered, search, searchLabel, searchesNames }: Props) {
  const formats = useFormats();
  const { radiusKm, type, country, month, apparatus, certification, relocates, fitsOnly, hideUnderpaid } =
    useFilters();
  const [open, setOpen] = useState(false);
  const words = text.filters;

  const active = [
    origin.circle(radiusKm) && radiusLabel(radiusKm),
    offered.includes('type') && type && text.jobTypes[type],
    offered.includes('country') && country && countryName(country),
    offered.includes('month') && month && formats.month(month),
    apparatus && text.apparatus[apparatus],
    offered.includes('certification') && certification.trim(),
    offered.includes('relocates') && relocates && text.resumes.relocate,
  ].filter(Boolean);
  const summary = active.join(', ') || words.worldwide;
  const arePaused = searchesNames && search.words.length > 0;

  return (
    <Stack gap="sm">
      <Inline>
        <SearchField label={searchLabel} value={search.value} onChange={search.onChange} />
        <Chip
          icon="options-outline"
          label={words.title}
          spokenLabel={`${words.title}: ${summary}`}
          selected={active.length > 0 && !arePaused}
          disabled={arePaused}
          onPress={() => setOpen(true)}
        />
      </Inline>
      {offered.includes('fitsOnly') && (
        <Inline wrap>
          <Chip
            role="checkbox"
            icon="calendar-outline"
            label={words.fits}
            selected={fitsOnly}
            onPress={() => setFilters({ fitsOnly: !fitsOnly })}
          />
          {offered.includes('hideUnderpaid') && (
            <Chip
              role="checkbox"
              icon="cash-outline"
              label={words.meetsMinimum}
              selected={hideUnderpaid}
              onPress={() => setFilters({ hideUnderpaid: !hideUnderpaid })}
            />
          )}
        </Inline>
      )}
      {origin.settled && (
        <AppText kind="caption" color="quiet">
          {arePaused ? words.byName : `${summary} · ${origin.note}`}
        </AppText>
      )}
      {open && <FilterSheet origin={origin} offered={offered} onClose={() => setOpen(false)} />}
    </Stack>
  );
}
