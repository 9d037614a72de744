import { ApparatusField } from '@/components/fields/ApparatusField';
import { OneOfField } from '@/components/fields/ChoiceFields';
import { FormScroll } from '@/components/fields/FormScroll';
import { TextField } from '@/components/fields/TextField';
import { ActionBar } from '@/components/patterns/ActionBar';
import { DraftNotice } from '@/components/patterns/DraftNotice';
import { Section } from '@/components/patterns/Section';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { JOB_TYPES } from '@/constants/teaching';
import { CityField } from '@/features/places/components/CityField';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';

import { JOB_LIMITS, type Job } from '../job.collection';
import { useJobEditor, type JobStart } from '../use-job-editor';
import { TimetableFields } from './TimetableFields';

export function JobEditor({ start, onDone }: { start: JobStart; onDone(status: Job['status']): void }) {
  const online = useOnline();
  const { form, saveDraft, publish, retire } = useJobEditor(start, onDone);
  const { job } = start;
  const published = job?.status === 'open';
  const words = text.jobs;
  return (
    <>
      <FormScroll>
        <DraftNotice form={form} />
        <Card>
          <TextField label={words.jobTitle} limit={JOB_LIMITS.title} {...form.field('title')} />
          <OneOfField
            label={words.type}
            options={JOB_TYPES}
            labelOf={(type) => text.jobTypes[type]}
            {...form.field('type')}
          />
          <TextField
            label={words.description}
            limit={JOB_LIMITS.description}
            multiline
            {...form.field('description')}
          />
        </Card>
        <Section title={words.timetable} hint={published ? words.editHint : null}>
          <TimetableFields
            key={String(form.restored)}
            form={form}
            rhythms={['weekly', 'once', 'agreed']}
            mayBeOpen={form.values.type === 'permanent'}
            onOnce={() => form.set({ type: 'temporary' })}
          />
        </Section>
        <Card>
          <CityField label={words.location} {...form.field('place')} />
          <TextField
            label={words.pay}
            hint={words.payHint}
            limit={JOB_LIMITS.payText}
            {...form.field('payText')}
          />
          <ApparatusField label={words.apparatus} {...form.field('apparatus')} />
        </Card>
        {job && (
          <Button
            look="danger"
            label={published ? words.close : words.deleteDraft}
            onPress={() => retire.run(job)}
            busy={retire.busy}
            disabled={!online}
          />
        )}
      </FormScroll>
      <ActionBar offlineNote={text.common.offlinePublishing}>
        {!published && (
          <Button
            look="tinted"
            label={text.common.saveDraft}
            onPress={saveDraft.run}
            busy={saveDraft.busy}
            disabled={publish.busy}
            grow
          />
        )}
        <Button
          label={published ? words.saveChanges : text.common.publish}
          onPress={publish.run}
          busy={publish.busy}
          disabled={!online || saveDraft.busy}
          grow
        />
      </ActionBar>
    </>
  );
}
