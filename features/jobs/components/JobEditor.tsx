import { useMemo, useState } from 'react';

import { ApparatusField } from '@/components/fields/ApparatusField';
import { OneOfField } from '@/components/fields/ChoiceFields';
import { FormScroll } from '@/components/fields/FormScroll';
import { TextField } from '@/components/fields/TextField';
import { ActionBar } from '@/components/patterns/ActionBar';
import { Callout } from '@/components/patterns/Callout';
import { DraftNotice } from '@/components/patterns/DraftNotice';
import { Section } from '@/components/patterns/Section';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { JOB_TYPES } from '@/constants/teaching';
import { RateField } from '@/features/pay/components/RateField';
import type { Site } from '@/features/profiles/site.logic';
import { useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { currencyOf } from '@/utils/currencies';
import { sameValue } from '@/utils/edits';

import { classesHeldAt } from '../job-copies.logic';
import { isLocalDraft } from '../job-drafts-store';
import { JOB_LIMITS, type Job } from '../job.collection';
import { useDatedForm } from '../use-dated-form';
import { useJobEditor, type JobStart } from '../use-job-editor';
import { useJob, usePostings } from '../use-jobs';
import { SiteChoice } from './SiteChoice';
import { TimetableFields } from './TimetableFields';

type Props = { start: JobStart; sites: Site[]; onDone(status: Job['status']): void };

export function JobEditor({ start, sites, onDone }: Props) {
  const online = useOnline();
  const now = useNow();
  const { form, saveDraft, publish, retire, deleteLocalDraft } = useJobEditor(start, onDone);
  const { job } = start;
  const published = job?.status === 'open';
  const words = text.jobs;
  const { id, copyOf, type, place } = form.values;
  const { set } = form;
  const dated = useDatedForm(form);
  const original = useJob(copyOf).data;
  const postings = usePostings(job ?? original);
  const held = useMemo(() => {
    const others = postings.filter((posting) => posting.id !== id);
    return [...classesHeldAt(place, others, now), ...(job?.cancelled ?? [])];
  }, [postings, id, place, now, job?.cancelled]);

  // One day's work is temporary, but a look at that choice must not change the type for good.
  const [typeBeforeOneDay, setTypeBeforeOneDay] = useState(type);
  function followOneDay(oneDay: boolean) {
    if (oneDay) {
      setTypeBeforeOneDay(type);
      set({ type: 'temporary' });
    } else if (type === 'temporary') {
      set({ type: typeBeforeOneDay });
    }
  }

  return (
    <>
      <FormScroll>
        {!isLocalDraft(start.draftKey) && <DraftNotice form={form} />}
        <Card>
          <TextField label={words.jobTitle} limit={JOB_LIMITS.title} {...form.field('title')} />
          <OneOfField
            label={words.type}
            options={JOB_TYPES}
            labelOf={(option) => text.jobTypes[option]}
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
            form={dated}
            rhythms={['weekly', 'once', 'agreed']}
            mayBeOpen={type === 'permanent'}
            held={held}
            onOneDayChange={followOneDay}
          />
        </Section>
        <Card>
          <SiteChoice sites={sites} saved={start.values.place} {...form.field('place')} />
          <RateField
            label={words.rate}
            hint={words.rateHint}
            defaultCurrency={currencyOf(place.country)}
            {...form.field('rate')}
          />
          {published && !sameValue(job.rate, form.values.rate) && <Callout message={words.rateEditHint} />}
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
        {isLocalDraft(start.draftKey) && (
          <Button look="danger" label={words.deleteDraft} onPress={deleteLocalDraft.run} />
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
