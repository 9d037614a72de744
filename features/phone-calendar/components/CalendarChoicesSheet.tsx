import { useState } from 'react';

import { AnyOfField, OneOfField } from '@/components/fields/ChoiceFields';
import { Callout } from '@/components/patterns/Callout';
import { Sheet } from '@/components/patterns/Sheet';
import { Button } from '@/components/primitives/Button';
import { useAccount } from '@/features/account/use-account';
import type { Availability } from '@/features/availability/availability.collection';
import { placeOf } from '@/features/places/place.logic';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/hooks/use-online';
import { text } from '@/localization';
import { showToast } from '@/services/overlay-store';

import type { CalendarOption } from '../calendar-device';
import { connectCalendar } from '../calendar-source';
import { useCalendarChoices } from '../calendar-store';
import { useCalendarLink } from '../use-phone-calendar';

type Props = { calendars: CalendarOption[]; availability: Availability; onClose(): void };

/** Her earlier choices, less any calendar that has gone. At first, those that she can write to: not holidays or birthdays. */
function firstChoices(calendars: CalendarOption[]) {
  const { phoneId, countedIds, targetId } = useCalendarChoices.getState();
  const writable = calendars.filter(({ isWritable }) => isWritable);
  const exists = (id: string | null) => calendars.some((calendar) => calendar.id === id);
  if (phoneId) return { countedIds: countedIds.filter(exists), targetId: exists(targetId) ? targetId : null };

  const primary = writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
  return { countedIds: writable.map(({ id }) => id), targetId: primary?.id ?? null };
}

export function CalendarChoicesSheet({ calendars, availability, onClose }: Props) {
  const { userId } = useAccount();
  const online = useOnline();
  const [source] = useState(useCalendarLink().source);
  const [choices, setChoices] = useState(() => firstChoices(calendars));
  const isEmpty = choices.countedIds.length === 0 && choices.targetId === null;

  const save = useAction(async () => {
    await connectCalendar(userId, placeOf(availability.home), choices);
    onClose();
    showToast({ message: text.phoneCalendar.connected });
  });

  function nameOf(id: string | null) {
    const calendar = calendars.find((one) => one.id === id);
    if (!calendar) return text.phoneCalendar.noTarget;
    const hasNamesake = calendars.some((other) => other !== calendar && other.title === calendar.title);
    return hasNamesake ? `${calendar.title} (${calendar.account})` : calendar.title;
  }

  return (
    <Sheet
      title={text.phoneCalendar.title}
      onClose={onClose}
      offlineNote={text.common.needsConnection}
      actions={
        <Button
          label={source === 'here' ? text.common.save : text.phoneCalendar.connectNow}
          onPress={save.run}
          busy={save.busy}
          disabled={!online || isEmpty}
          grow
        />
      }
    >
      {source === 'elsewhere' && <Callout message={text.phoneCalendar.replacesOther} />}
      <AnyOfField<string>
        label={text.phoneCalendar.counted}
        hint={text.phoneCalendar.countedHint}
        options={calendars.map(({ id }) => id)}
        labelOf={nameOf}
        value={choices.countedIds}
        onChange={(countedIds) => setChoices({ ...choices, countedIds })}
      />
      <OneOfField<string | null>
        label={text.phoneCalendar.target}
        hint={text.phoneCalendar.targetHint}
        options={[...calendars.filter(({ isWritable }) => isWritable).map(({ id }) => id), null]}
        labelOf={nameOf}
        value={choices.targetId}
        onChange={(targetId) => setChoices({ ...choices, targetId })}
      />
      {isEmpty && <Callout tone="warning" message={text.phoneCalendar.nothingChosen} />}
    </Sheet>
  );
}
