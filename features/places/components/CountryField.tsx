import type { ComponentProps } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import { text } from '@/localization';

import { countryName, searchCountries } from '../areas.logic';
import { MAX_TYPED_PLACE } from '../city-search.logic';

const MAX_SUGGESTIONS = 6;

type Props = ComponentProps<typeof TextField> & { onPick(country: string): void };

/** Holds typed text, and offers the countries that it may mean. */
export function CountryField({ onPick, hint, ...field }: Props) {
  const found = searchCountries(field.value).slice(0, MAX_SUGGESTIONS);

  return (
    <Stack gap="sm">
      <TextField
        {...field}
        hint={field.value.trim() && found.length === 0 ? text.places.noCountry : hint}
        autoCorrect={false}
        maxLength={MAX_TYPED_PLACE}
      />
      {found.length > 0 && (
        <Inline wrap>
          {found.map((code) => (
            <Chip key={code} label={countryName(code)} onPress={() => onPick(code)} />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

export function CountryChip({ country, onRemove }: { country: string; onRemove(): void }) {
  const name = countryName(country);
  return (
    <Chip selected icon="close" label={name} spokenLabel={text.common.remove(name)} onPress={onRemove} />
  );
}
