import { SwitchField } from '@/components/fields/SwitchField';
import { Section } from '@/components/patterns/Section';
import { text } from '@/localization';

import type { Availability } from '../availability.collection';
import { changeAvailability } from '../use-availability';
import { MinimumPay } from './MinimumPay';
import { WeeklyCap } from './WeeklyCap';

export function Limits({ availability }: { availability: Availability }) {
  const words = text.availability;

  return (
    <Section title={words.limits}>
      <MinimumPay availability={availability} />
      <WeeklyCap availability={availability} />
      <SwitchField
        label={words.discoverable}
        hint={words.discoverableHint}
        value={availability.discoverable}
        onChange={(discoverable) => changeAvailability(availability, { discoverable })}
      />
    </Section>
  );
}
