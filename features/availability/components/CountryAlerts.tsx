import { useState } from 'react';

import { Callout } from '@/components/patterns/Callout';
import { Section } from '@/components/patterns/Section';
import { Inline } from '@/components/primitives/Layout';
import { countryMeantBy } from '@/features/places/areas.logic';
import { CountryChip, CountryField } from '@/features/places/components/CountryField';
import { useMyResume } from '@/features/profiles/use-resumes';
import { text } from '@/localization';
import { unique } from '@/utils/lists';

import { MAX_ALERT_COUNTRIES, type Availability } from '../availability.collection';
import { changeAvailability } from '../use-availability';

export function CountryAlerts({ availability }: { availability: Availability }) {
  const resume = useMyResume().data;
  const [typed, setTyped] = useState('');
  const { alertCountries } = availability;
  const words = text.relocation;
  const change = (countries: string[]) =>
    changeAvailability(availability, { alertCountries: unique(countries) });

  function add(country: string | null) {
    if (!country) return;
    change([...alertCountries, country]);
    setTyped('');
  }

  return (
    <Section title={words.alerts} hint={words.alertsHint}>
      {resume !== undefined && !resume?.relocate && (
        <Callout tone={alertCountries.length > 0 ? 'warning' : 'info'} message={words.alertsNeedWilling} />
      )}
      {alertCountries.length > 0 && (
        <Inline wrap>
          {alertCountries.map((country) => (
            <CountryChip
              key={country}
              country={country}
              onRemove={() => change(alertCountries.filter((other) => other !== country))}
            />
          ))}
        </Inline>
      )}
      {alertCountries.length < MAX_ALERT_COUNTRIES && (
        <CountryField
          label={words.addCountry}
          value={typed}
          onChange={setTyped}
          onPick={add}
          hint={typed ? words.tapCountry : undefined}
          onSubmitEditing={() => add(countryMeantBy(typed))}
        />
      )}
    </Section>
  );
}
