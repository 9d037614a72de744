import { useState } from 'react';

import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/patterns/Sheet';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { countClasses, intersect } from '@/engine/class-sets';
import { upcoming, type ClassSet } from '@/engine/classes';
import { otherSideOf } from '@/features/account/other-side.logic';
import { useAccount } from '@/features/account/use-account';
import { describeAmount } from '@/features/jobs/class-labels.logic';
import { ClassPicker } from '@/features/jobs/components/ClassPicker';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-clock';
import { useOnline } from '@/hooks/use-online';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import { releaseClasses } from '../booking-source';
import type { Booking } from '../booking.collection';
import { coverNoteFormSchema, MAX_COVER_NOTE_LENGTH, type Afterwards } from '../booking.logic';

export type ReleaseProps = {
  booking: Booking;
  /** Offers just these, already ticked. Without them, the whole booking is offered, and nothing is ticked. */
  classes?: ClassSet;
};

export function ReleaseSheet({ booking, classes, onClose }: ReleaseProps & { onClose(): void }) {
  const { role } = useAccount();
  const online = useOnline();
  const now = useNow();
  const form = useSchemaForm({ note: '' });
  const [chosen, setChosen] = useState(classes ?? []);
  const available = intersect(upcoming(booking.classes, booking.zone, now), classes ?? booking.classes);
  const ticked = intersect(chosen, available);
  const { name } = otherSideOf(booking, role);
  const words = text.bookings;

  async function release(afterwards?: Afterwards) {
    const written = await form.validate(coverNoteFormSchema);
    if (!written) return;
    await releaseClasses(booking, ticked, { ...written, afterwards });
    onClose();
    showToast({ message: words[afterwards === 'cancel' ? 'cancelled' : 'released'](describeAmount(ticked)) });
  }
  const [giveUp, cancel] = [useAction(release), useAction(() => release('cancel'))];

  const isBusy = giveUp.busy || cancel.busy;
  const shown = isBusy ? chosen : ticked;
  const disabled = ticked.length === 0 || !online || isBusy;
  const actions =
    role === 'instructor' ? (
      <Button
        look="danger"
        label={words.releaseAmount(describeAmount(shown))}
        onPress={giveUp.run}
        busy={isBusy}
        disabled={disabled}
        grow
      />
    ) : (
      <>
        <Button
          look="danger"
          label={words.cancelClasses(countClasses(shown) === 1)}
          onPress={cancel.run}
          busy={cancel.busy}
          disabled={disabled}
          grow
        />
        <Button
          label={words.findSomeoneElse}
          onPress={() => giveUp.run('findCover')}
          busy={giveUp.busy}
          disabled={disabled}
          grow
        />
      </>
    );

  return (
    <Sheet
      title={words.release}
      onClose={onClose}
      unsaved={form.isDirty}
      offlineNote={text.common.needsConnection}
      actions={actions}
    >
      <AppText color="quiet">{words.releaseHint[role](name)}</AppText>
      <ClassPicker available={available} zone={booking.zone} value={ticked} onChange={setChosen} />
      <TextField
        label={text.cover.note}
        hint={words.releaseNoteHint(name)}
        limit={MAX_COVER_NOTE_LENGTH}
        {...form.field('note')}
      />
    </Sheet>
  );
}
