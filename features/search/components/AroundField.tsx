import { useState } from 'react';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { Chip } from '@/components/primitives/Chip';
import { Inline } from '@/components/primitives/Layout';
import { CitySheet } from '@/features/places/components/CitySheet';
import type { Place } from '@/features/places/place.logic';
import type { Around, Origin } from '@/features/places/use-origin';
import { useAction } from '@/hooks/use-action';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

/** Where a search is centred: her home, the phone's position, or any city. */
export function AroundField({ origin, value, onChange }: FieldProps<Around> & { origin: Origin }) {
  const [picking, setPicking] = useState(false);
  const { kind, city } = origin.sourceFor(value);
  const words = text.filters;
  const locate = useAction(async () => {
    await origin.locate();
    onChange('phone');
  });

  function pick(place: Place) {
    setPicking(false);
    onChange(place);
  }

  return (
    <FieldFrame label={words.around}>
      <Inline wrap role="radiogroup" aria-label={words.around}>
        {origin.hasHome && (
          <Chip
            role="radio"
            icon="home-outline"
            label={words.home}
            selected={kind === 'home'}
            onPress={() => onChange('home')}
          />
        )}
        <Chip
          role="radio"
          icon="navigate-outline"
          label={text.places.useLocation}
          selected={kind === 'phone'}
          onPress={locate.run}
          disabled={locate.busy}
        />
        <Chip
          role="radio"
          icon="earth-outline"
          label={kind === 'city' ? city : words.anotherCity}
          selected={kind === 'city'}
          onPress={() => setPicking(true)}
        />
      </Inline>
      {picking && <CitySheet title={words.around} onPick={pick} onClose={() => setPicking(false)} />}
    </FieldFrame>
  );
}
