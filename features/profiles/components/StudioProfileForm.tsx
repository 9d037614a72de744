import { ApparatusField } from '@/components/fields/ApparatusField';
import { FormScroll } from '@/components/fields/FormScroll';
import { TextField } from '@/components/fields/TextField';
import { ActionBar } from '@/components/patterns/ActionBar';
import { DraftNotice } from '@/components/patterns/DraftNotice';
import { Section } from '@/components/patterns/Section';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { useAction } from '@/hooks/use-action';
import { useDraftForm } from '@/hooks/use-draft-form';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';
import { editBetween } from '@/utils/edits';

import { saveStudio } from '../studio-source';
import { STUDIO_LIMITS, studioFormSchema, type NotesBySite, type Studio } from '../studio.collection';
import { STUDIO_MERGERS, studioFormOf } from '../studio.logic';
import { PhotoField } from './PhotoField';
import { SitesField } from './SitesField';

type Props = { studio: Studio | null; arrivalNotes: NotesBySite | null; onSaved(): void };

export function StudioProfileForm({ studio, arrivalNotes, onSaved }: Props) {
  const online = useOnline();
  const saved = studioFormOf(studio, arrivalNotes);
  const form = useDraftForm('studio', saved, STUDIO_MERGERS);

  const save = useAction(async () => {
    const profile = await form.validate(studioFormSchema);
    if (!profile) return;
    const forgetDraft = form.markDraft();
    await saveStudio(editBetween(saved, profile));
    forgetDraft();
    onSaved();
    showToast({ message: text.studios.saved });
  });

  return (
    <>
      <FormScroll>
        <DraftNotice form={form} />
        <Card>
          <PhotoField
            isLogo
            name={form.values.name}
            addLabel={text.studios.addLogo}
            {...form.field('logoUrl')}
          />
          <TextField
            label={text.studios.name}
            limit={STUDIO_LIMITS.name}
            autoCapitalize="words"
            {...form.field('name')}
          />
        </Card>
        <Section title={text.sites.title}>
          <SitesField {...form.field('sites')} />
        </Section>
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
