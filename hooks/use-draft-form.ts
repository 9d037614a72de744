import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useDrafts } from '@/services/drafts-store';
import { applyEdit, changesAnything, editBetween, type Edit, type Mergers } from '@/utils/edits';

import { useSchemaForm } from './use-schema-form';

/**
 * A form whose unsaved changes stay on the device until they are saved or discarded. Only the changes are
 * kept, so every other field follows what is saved, from this phone or another.
 */
export function useDraftForm<Values extends FieldValues>(
  key: string,
  saved: Values,
  mergers?: Mergers<NoInfer<Values>>,
) {
  const storedDraft = () => useDrafts.getState()[key] as Edit<Values> | undefined;
  const [restored, setRestored] = useState(() => storedDraft() !== undefined);

  function savedWithDraft() {
    const draft = storedDraft();
    return draft ? applyEdit(saved, draft, mergers) : saved;
  }

  const form = useSchemaForm<Values>(savedWithDraft(), (values) => {
    const draft = editBetween(saved, values);
    useDrafts.setState({ [key]: changesAnything(draft) ? draft : undefined });
  });

  const savedHash = hashKey([saved]);
  const followSaved = useEffectEvent(() => form.reset(savedWithDraft()));
  useEffect(() => followSaved(), [savedHash]);

  function forgetDraft() {
    useDrafts.setState({ [key]: undefined });
    setRestored(false);
  }

  function discard() {
    forgetDraft();
    form.reset(saved);
  }

  /** Call before saving. The function it returns forgets the draft, unless more was typed meanwhile. */
  function markDraft() {
    const marked = storedDraft();
    return () => {
      if (storedDraft() === marked) forgetDraft();
    };
  }

  return { ...form, restored, markDraft, discard };
}
