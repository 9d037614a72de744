import { OneOfField } from '@/components/fields/ChoiceFields';
import { Section } from '@/components/patterns/Section';
import { TRAVEL_MODES } from '@/engine/journeys';
import { PositionField } from '@/features/places/components/PositionField';
import { RADII_KM } from '@/features/places/place.logic';
import { text } from '@/localization';

import type { Availability } from '../availability.collection';
import { changeAvailability } from '../use-availability';

const GAPS = [0, 15, 30, 45, 60, 90];

export function Journeys({ availability }: { availability: Availability }) {
  const { home, radiusKm, travel, gapMinutes } = availability;
  const words = text.availability;
  const change = (changes: Partial<Availability>) => changeAvailability(availability, changes);

  return (
    <Section title={words.journeys} hint={words.journeysHint}>
      <OneOfField
        label={words.travel}
        options={TRAVEL_MODES}
        labelOf={(mode) => words.travelModes[mode]}
        value={travel}
        onChange={(mode) => change({ travel: mode })}
      />
      <OneOfField
        label={words.gap}
        hint={words.gapHint}
        options={GAPS}
        labelOf={text.common.minutes}
        value={gapMinutes}
        onChange={(minutes) => change({ gapMinutes: minutes })}
      />
      <PositionField
        label={words.home}
        hint={words.homeHint}
        value={{ ...home, positionFrom: home.positionFrom ?? 'centre' }}
        onChange={(pinned) => change({ home: pinned })}
      />
      <OneOfField
        label={words.radius}
        hint={words.radiusHint}
        options={RADII_KM}
        labelOf={text.places.km}
        value={radiusKm}
        onChange={(km) => change({ radiusKm: km })}
      />
    </Section>
  );
}
