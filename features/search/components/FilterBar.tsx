import { useState } from 'react';

import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import { AppText } from '@/components/primitives/AppText';
import { countryName } from '@/features/places/place.logic';
import type { Origin } from '@/features/places/use-origin';
import { text } from '@/localization';

import { setFilters, useFilters } from '../filters-store';
import { FilterSheet, radiusLabel, type OptionalFilter } from './FilterSheet';

export function FilterBar({ origin, offered }: { origin: Origin; offered: OptionalFilter[] }) {
  const { radiusKm, type, country, apparatus, certification, fitsOnly, hideUnderpaid } = useFilters();
  const [open, setOpen] = useState(false);
  const active = [
    origin.circle(radiusKm) && radiusLabel(radiusKm),
    offered.includes('type') && type && text.jobTypes[type],
    offered.includes('country') && country && countryName(country),
    apparatus && text.apparatus[apparatus],
    offered.includes('certification') && certification.trim(),
  ].filter(Boolean);
  const summary = active.join(', ') || text.filters.worldwide;

  return (
    <Stack gap="sm">
      <Inline wrap>
        <Chip
          icon="options-outline"
          label={summary}
          spokenLabel={`${text.filters.title}: ${summary}`}
          selected={active.length > 0}
          onPress={() => setOpen(true)}
        />
        {offered.includes('fitsOnly') && (
          <Chip
            role="checkbox"
            icon="calendar-outline"
            label={text.filters.fits}
            selected={fitsOnly}
            onPress={() => setFilters({ fitsOnly: !fitsOnly })}
          />
        )}
        {offered.includes('hideUnderpaid') && (
          <Chip
            role="checkbox"
            icon="cash-outline"
            label={text.filters.meetsMinimum}
            selected={hideUnderpaid}
            onPress={() => setFilters({ hideUnderpaid: !hideUnderpaid })}
          />
        )}
      </Inline>
      {origin.settled && (
        <AppText kind="caption" color="quiet">
          {origin.note}
        </AppText>
      )}
      {open && <FilterSheet origin={origin} offered={offered} onClose={() => setOpen(false)} />}
    </Stack>
  );
}
