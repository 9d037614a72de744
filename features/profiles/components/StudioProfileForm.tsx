import { ApparatusField } from '@/components/fields/ApparatusField';
import { FormScroll } from '@/components/fields/FormScroll';
import { TextField } from '@/components/fields/TextField';
import { ActionBar } from '@/components/patterns/ActionBar';
import { DraftNotice } from '@/components/patterns/DraftNotice';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { CityField } from '@/features/places/components/CityField';
import type { Place } from '@/features/places/place.logic';
import { requirePosition } from '@/features/places/position-source';
import { useAction } from '@/hooks/use-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { Refusal } from '@/services/failure.logic';
import { showToast } from '@/services/overlay-store';
import { editBetween } from '@/utils/edits';
import { distanceKm } from '@/utils/geo';

import { saveStudio } from '../studio-source';
import { STUDIO_LIMITS, studioFormSchema, type Studio } from '../studio.collection';
import { studioFormOf } from '../studio.logic';
import { PhotoField } from './PhotoField';

/** Further than this from the chosen city, the phone is not at the studio. */
const MAX_KM_FROM_CITY = 60;

export function StudioProfileForm({ studio, onSaved }: { studio: Studio | null; onSaved(): void }) {
  const online = useOnline();
  const saved = studioFormOf(studio);
  const form = useDraftForm('studio', saved);
  const { place, name } = form.values;

  const save = useAction(async () => {
    const profile = await form.validate(studioFormSchema);
    if (!profile) return;
    const forgetDraft = form.markDraft();
    await saveStudio(editBetween(saved, profile));
    forgetDraft();
    onSaved();
    showToast({ message: text.studios.saved });
  });

  const pin = useAction(async (city: Place) => {
    const position = await requirePosition();
    if (distanceKm(position, city) > MAX_KM_FROM_CITY) throw new Refusal('notInCity');
    form.set({ place: { ...city, ...position } });
    showToast({ message: text.studios.pinned });
  });

  return (
    <>
      <FormScroll>
        <DraftNotice form={form} />
        <Card>
          <PhotoField name={name} addLabel={text.studios.addLogo} {...form.field('logoUrl')} />
          <TextField
            label={text.studios.name}
            limit={STUDIO_LIMITS.name}
            autoCapitalize="words"
            {...form.field('name')}
          />
          <CityField label={text.places.city} {...form.field('place')} />
          {place && (
            <Button
              look="bare"
              icon="navigate-outline"
              label={text.studios.pin}
              onPress={() => pin.run(place)}
              busy={pin.busy}
            />
          )}
        </Card>
        <Card>
          <TextField
            label={text.studios.about}
            limit={STUDIO_LIMITS.about}
            multiline
            {...form.field('about')}
          />
          <ApparatusField label={text.studios.apparatus} {...form.field('apparatus')} />
          <TextField
            label={text.studios.website}
            limit={STUDIO_LIMITS.website}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            {...form.field('website')}
          />
        </Card>
      </FormScroll>
      <ActionBar offlineNote={text.common.offlinePublishing}>
        <Button label={text.studios.save} onPress={save.run} busy={save.busy} disabled={!online} grow />
      </ActionBar>
    </>
  );
}
