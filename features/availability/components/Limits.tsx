import { OneOfField } from '@/components/fields/ChoiceFields';
import { SwitchField } from '@/components/fields/SwitchField';
import { Section } from '@/components/patterns/Section';
import { RADII_KM } from '@/features/places/place.logic';
import { text } from '@/localization';

import type { Availability } from '../availability.collection';
import { changeAvailability } from '../use-availability';
import { WeeklyCap } from './WeeklyCap';

const GAPS = [0, 15, 30, 45, 60, 90];

export function Limits({ availability }: { availability: Availability }) {
  const { home, radiusKm, gapMinutes, discoverable } = availability;
  const words = text.availability;
  const change = (changes: Partial<Availability>) => changeAvailability(availability, changes);
  return (
    <Section title={words.limits}>
      <OneOfField
        label={words.radius}
        hint={words.radiusHint(home.city)}
        options={RADII_KM}
        labelOf={text.places.km}
        value={radiusKm}
        onChange={(km) => change({ radiusKm: km })}
      />
      <OneOfField
        label={words.gap}
        options={GAPS}
        labelOf={text.common.minutes}
        value={gapMinutes}
        onChange={(minutes) => change({ gapMinutes: minutes })}
      />
      <WeeklyCap availability={availability} />
      <SwitchField
        label={words.discoverable}
        hint={words.discoverableHint}
        value={discoverable}
        onChange={(on) => change({ discoverable: on })}
      />
    </Section>
  );
}
