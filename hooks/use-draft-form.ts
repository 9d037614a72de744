import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { createAccountStore } from '@/services/account-storage';

import { useSchemaForm } from './use-schema-form';

export const useDrafts = createAccountStore<Record<string, FieldValues | undefined>>('drafts', {});

/** A form whose unsaved edits stay on the device until they are saved or discarded. */
export function useDraftForm<Values extends FieldValues>(key: string, saved: Values) {
  const savedHash = hashKey([saved]);
  const [restored, setRestored] = useState(() => useDrafts.getState()[key]);
  const form = useSchemaForm<Values>({ ...saved, ...restored }, (values) =>
    useDrafts.setState({ [key]: hashKey([values]) === savedHash ? undefined : values }),
  );

  // A form may open on the device's old copy. Saving that would undo the newer one.
  const followSaved = useEffectEvent(() => {
    if (!useDrafts.getState()[key]) form.reset(saved);
  });
  useEffect(() => followSaved(), [savedHash]);

  function forgetDraft() {
    useDrafts.setState({ [key]: undefined });
    setRestored(undefined);
  }

  function discard() {
    forgetDraft();
    form.reset(saved);
  }

  /** Call before saving. The function it returns forgets the draft, unless more was typed meanwhile. */
  function markDraft() {
    const marked = useDrafts.getState()[key];
    return () => {
      if (useDrafts.getState()[key] === marked) forgetDraft();
    };
  }

  return { ...form, restored: restored !== undefined, markDraft, discard };
}
