import { useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { intersect } from '@/engine/class-sets';
import type { ClassSet } from '@/engine/classes';
import { coverNoteFormSchema, MAX_COVER_NOTE_LENGTH } from '@/features/hiring/booking.logic';
import { ClassPicker } from '@/features/jobs/components/ClassPicker';
import { JobCaption } from '@/features/jobs/components/JobCaption';
import type { Job } from '@/features/jobs/job.collection';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { newRequestId, requestCover } from '../cover-source';
import { FreeRegulars } from './FreeRegulars';

type Props = {
  job: Job;
  available: ClassSet;
  /** Ticked at first. */
  suggested: ClassSet;
  onSent(requestId: string): void;
  onClose(): void;
};

/** A request for open classes of an existing job. */
export function AskCoverSheet({ job, available, suggested, onSent, onClose }: Props) {
  const online = useOnline();
  const [chosen, setChosen] = useState(suggested);

  const form = useSchemaForm({ note: '' });
  const words = text.cover;
  const target = { jobId: job.id, classes: intersect(chosen, available) };

  const send = useAction(async () => {
    const written = await form.validate(coverNoteFormSchema);
    // Sent twice, the second finds that a request has these classes, and leads to that one.
    if (written) onSent(await requestCover(newRequestId(), target, written.note));
  });

  return (
    <Sheet
      title={words.askRegulars}
      onClose={onClose}
      unsaved={form.isDirty}
      offlineNote={words.offline}
      notice={online && !send.busy && <FreeRegulars target={target.classes.length > 0 ? target : null} />}
      actions={<Button label={words.send} onPress={send.run} busy={send.busy} disabled={!online} grow />}
    >
      <JobCaption job={job} />
      <ClassPicker available={available} zone={job.zone} value={target.classes} onChange={setChosen} />
      <TextField
        label={words.note}
        hint={words.noteHint}
        limit={MAX_COVER_NOTE_LENGTH}
        {...form.field('note')}
      />
    </Sheet>
  );
}
