import { useState } from 'react';

import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';
import { failureReason } from '@/services/failure.logic';
import { showToast } from '@/services/overlay-store';

import { inviteTo } from './hiring-source';

/** Refusals that are about one person, and so do not hold up the others. */
const PERSONAL = ['personUnavailable', 'sheApplied'];

/** Several instructors to invite at once. After a failure, those who are not yet invited stay selected. */
export function useInviteSelection(jobId: string, date: string | null) {
  const [selected, setSelected] = useState<string[]>([]);
  const unselect = (id: string) => setSelected((ids) => ids.filter((other) => other !== id));

  const inviteAll = useAction(async () => {
    let passedOver = 0;
    // One at a time, since each counts against the same daily limit.
    for (const id of selected) {
      await inviteTo(jobId, id, date).catch((error: unknown) => {
        if (!PERSONAL.includes(failureReason(error))) throw error;
        passedOver++;
      });
      unselect(id);
    }
    showToast({ message: text.hiring.invitedMany(selected.length - passedOver, passedOver) });
  });

  const toggle = (id: string) => (selected.includes(id) ? unselect(id) : setSelected([...selected, id]));
  return { selected, toggle, inviteAll };
}

export type InviteSelection = ReturnType<typeof useInviteSelection>;
