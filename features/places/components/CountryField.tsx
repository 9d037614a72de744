import { useState } from 'react';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { TextField } from '@/components/fields/TextField';
import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { searchCountries } from '../city-search.logic';
import { countryName } from '../place.logic';

const MAX_SUGGESTIONS = 6;

export function CountryField({ value, onChange }: FieldProps<string | null>) {
  const [typed, setTyped] = useState('');
  if (value) {
    return (
      <FieldFrame label={text.places.country}>
        <Inline>
          <Chip
            selected
            icon="close"
            label={countryName(value)}
            spokenLabel={text.common.remove(countryName(value))}
            onPress={() => onChange(null)}
          />
        </Inline>
      </FieldFrame>
    );
  }
  const found = searchCountries(typed).slice(0, MAX_SUGGESTIONS);
  return (
    <Stack gap="sm">
      <TextField
        label={text.places.country}
        placeholder={text.places.anyCountry}
        value={typed}
        onChange={setTyped}
        hint={typed.trim() && found.length === 0 ? text.places.noCountry : undefined}
        autoCorrect={false}
      />
      <Inline wrap>
        {found.map((code) => (
          <Chip key={code} label={countryName(code)} onPress={() => onChange(code)} />
        ))}
      </Inline>
    </Stack>
  );
}
