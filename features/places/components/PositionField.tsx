import { useState } from 'react';
import { z } from 'zod';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/patterns/FormSheet';
import { AppText } from '@/components/primitives/AppText';
import { Chip } from '@/components/primitives/Chip';
import { Inline } from '@/components/primitives/Layout';
import { useAction } from '@/hooks/use-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { Refusal } from '@/services/failure.logic';
import { distanceKm, type Point } from '@/utils/geo';

import { findCentre } from '../city-source';
import { parseCoordinates } from '../coordinates.logic';
import { CITY_RADIUS_KM, POSITION_SOURCES, type PinnedPlace, type PositionSource } from '../place.logic';
import { requirePosition } from '../position-source';
import { usePositionSource } from '../use-city-search';

type Props = { label: string; hint?: string; value: PinnedPlace; onChange(place: PinnedPlace): void };

function PasteSheet({ onPaste, onClose }: { onPaste(point: Point): Promise<void>; onClose(): void }) {
  const form = useSchemaForm({ pasted: '' });

  async function use({ pasted }: typeof form.values) {
    const point = parseCoordinates(pasted);
    if (!point) throw new Refusal('badCoordinates');
    await onPaste(point);
    onClose();
  }

  return (
    <FormSheet
      title={text.places.sources.pasted}
      form={form}
      schema={z.object({ pasted: z.string() })}
      saveLabel={text.places.usePosition}
      onSave={(values) =>
        use(values).catch(form.catchFieldErrors({ badCoordinates: 'pasted', pastedElsewhere: 'pasted' }))
      }
      onClose={onClose}
    >
      <TextField
        label={text.places.coordinates}
        hint={text.places.coordinatesHint}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('pasted')}
      />
    </FormSheet>
  );
}

/** Where in its city a place is. It always says which position is held, and a refused one changes nothing. */
export function PositionField({ label, hint, value, onChange }: Props) {
  const [pasting, setPasting] = useState(false);
  const held = usePositionSource(value);

  async function pin({ lat, lng }: Point, positionFrom: 'phone' | 'pasted') {
    const centre = held === 'centre' ? value : await findCentre(value);
    if (distanceKm({ lat, lng }, centre ?? value) > CITY_RADIUS_KM)
      throw new Refusal(positionFrom === 'phone' ? 'notInCity' : 'pastedElsewhere');
    onChange({ ...value, lat, lng, positionFrom });
  }

  const choose = useAction(async (source: PositionSource) => {
    if (source === 'pasted') return setPasting(true);
    if (source === 'phone') return pin(await requirePosition(), 'phone');
    const centre = await findCentre(value);
    if (!centre) throw new Refusal('noCentre');
    onChange({ ...value, lat: centre.lat, lng: centre.lng, positionFrom: 'centre' });
  });

  const position = held && text.places.held[held](value.city, `${value.lat}, ${value.lng}`);

  return (
    <FieldFrame label={label} hint={hint}>
      <AppText accessibilityLiveRegion="polite">{position}</AppText>
      <Inline wrap role="radiogroup" aria-label={label}>
        {POSITION_SOURCES.map((source) => (
          <Chip
            key={source}
            role="radio"
            label={text.places.sources[source]}
            selected={source === held}
            onPress={() => choose.run(source)}
            disabled={choose.busy}
          />
        ))}
      </Inline>
      {pasting && <PasteSheet onPaste={(point) => pin(point, 'pasted')} onClose={() => setPasting(false)} />}
    </FieldFrame>
  );
}
