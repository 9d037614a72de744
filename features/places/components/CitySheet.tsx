import { useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Callout } from '@/components/patterns/Callout';
import { LinkRow } from '@/components/patterns/LinkRow';
import { Sheet } from '@/components/patterns/Sheet';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Stack } from '@/components/primitives/Layout';
import { text } from '@/localization';

import { countryName } from '../areas.logic';
import { MAX_TYPED_PLACE } from '../city-search.logic';
import { placeOf, type Place } from '../place.logic';
import { useCitySearch } from '../use-city-search';

type Props = { title: string; onPick(place: Place): void; onClose(): void };

export function CitySheet({ title, onPick, onClose }: Props) {
  const [typed, setTyped] = useState('');
  const { cities, smallPlaces } = useCitySearch(typed);
  const words = text.places;

  return (
    <Sheet title={title} onClose={onClose} tall>
      <TextField
        label={words.search}
        value={typed}
        onChange={setTyped}
        autoFocus
        autoCorrect={false}
        maxLength={MAX_TYPED_PLACE}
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
        {smallPlaces?.status === 'loading' && <AppText color="quiet">{words.searchingSmall}</AppText>}
        {smallPlaces?.status === 'failed' && (
          <Callout tone="warning" icon="cloud-offline-outline" message={words.onlyLarge}>
            <Button look="bare" label={text.common.retry} onPress={smallPlaces.retry} />
          </Callout>
        )}
        {smallPlaces?.data?.length === 0 && <AppText color="quiet">{words.noCity}</AppText>}
      </Stack>
      <AppText kind="caption" color="quiet">
        {words.credit}
      </AppText>
    </Sheet>
  );
}
