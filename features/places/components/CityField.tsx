import { useDeferredValue, useMemo, useState } from 'react';

import { PickerField } from '@/components/fields/PickerField';
import { TextField } from '@/components/fields/TextField';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Sheet } from '@/components/patterns/Sheet';
import { Stack } from '@/components/primitives/Layout';
import { AppText } from '@/components/primitives/AppText';
import { text } from '@/localization';

import { cityList } from '../city-list';
import { searchCities } from '../city-search.logic';
import { countryName, placeLabel, placeOf, type Place } from '../place.logic';

function CitySheet({
  title,
  onPick,
  onClose,
}: {
  title: string;
  onPick(place: Place): void;
  onClose(): void;
}) {
  const [typed, setTyped] = useState('');
  const wanted = useDeferredValue(typed);
  const cities = useMemo(() => searchCities(cityList(), wanted), [wanted]);
  return (
    <Sheet title={title} onClose={onClose} tall>
      <TextField
        label={text.places.search}
        value={typed}
        onChange={setTyped}
        autoFocus
        autoCorrect={false}
        maxLength={100}
      />

      <Stack gap="sm">
        {cities.map((city) => (
          <LinkRow
            key={`${city.city} ${city.lat} ${city.lng}`}
            title={city.city}
            detail={[city.region, countryName(city.country)].filter(Boolean).join(', ')}
            onPress={() => onPick(placeOf(city))}
          />
        ))}
        {wanted.trim() !== '' && cities.length === 0 && <AppText color="quiet">{text.places.noCity}</AppText>}
      </Stack>

      <AppText kind="caption" color="quiet">
        {text.places.credit}
      </AppText>
    </Sheet>
  );
}

type Props = {
  label: string;
  hint?: string;
  error?: string;
  value: Place | null;
  onChange(place: Place): void;
};

export function CityField({ value, onChange, ...field }: Props) {
  const [open, setOpen] = useState(false);
  function pick(place: Place) {
    setOpen(false);
    onChange(place);
  }
  return (
    <>
      <PickerField
        {...field}
        shown={value && placeLabel(value)}
        placeholder={text.places.chooseCity}
        icon="location-outline"
        onPress={() => setOpen(true)}
      />
      {open && <CitySheet title={field.label} onPick={pick} onClose={() => setOpen(false)} />}
    </>
  );
}
