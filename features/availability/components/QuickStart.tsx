import { LinkRow } from '@/components/patterns/LinkRow';
import { Section } from '@/components/patterns/Section';
import { CityField } from '@/features/places/components/CityField';
import { useFormats } from '@/hooks/use-clock';
import { text } from '@/localization';
import { WEEKDAYS } from '@/utils/dates';

import type { Availability } from '../availability.collection';
import { blankAvailability } from '../availability.logic';
import { describeWindows, HOUR_PRESETS, PRESET_NAMES, withWindows } from '../hours.logic';
import { changeAvailability } from '../use-availability';

/** From nothing to a usable week: a city if she has none, then one tap for her hours. */
export function QuickStart({ availability }: { availability: Availability | null }) {
  const formats = useFormats();
  const words = text.availability;
  if (!availability) {
    return (
      <Section title={words.whereTitle} hint={words.whereHint}>
        <CityField
          label={text.resumes.homeCity}
          value={null}
          onChange={(home) => changeAvailability(blankAvailability(home), {})}
        />
      </Section>
    );
  }
  return (
    <Section title={words.whenTitle} hint={words.whenHint}>
      {PRESET_NAMES.map((name) => (
        <LinkRow
          key={name}
          title={words.presets[name]}
          detail={describeWindows(HOUR_PRESETS[name], formats)}
          onPress={() =>
            changeAvailability(availability, { hours: withWindows([], WEEKDAYS, HOUR_PRESETS[name]) })
          }
        />
      ))}
    </Section>
  );
}
