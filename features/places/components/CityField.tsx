import { useState } from 'react';

import { PickerField } from '@/components/fields/PickerField';
import { text } from '@/localization';

import { placeLabel, type Place } from '../place.logic';
import { CitySheet } from './CitySheet';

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
