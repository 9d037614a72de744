import { hashKey } from '@tanstack/react-query';

import type { Job } from '@/features/jobs/job.collection';
import { nearestSite } from '@/features/profiles/site.logic';
import type { Studio } from '@/features/profiles/studio.collection';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-clock';
import { useDraftForm } from '@/hooks/use-draft-form';

import { coverDefaults } from './cover-defaults.logic';
import { newRequestId, requestCover } from './cover-source';
import { classesOfDay, coverFormSchema, hasStarted, standingAloneSchema } from './cover.logic';

type Attempt = { requestId: string; form: string };

/** The Need cover form, which stays on the phone until it is sent or discarded. */
export function useCoverForm(studio: Studio, jobs: Job[], onSent: (requestId: string) => void) {
  const now = useNow();
  const form = useDraftForm('cover/new', {
    ...coverDefaults(studio, jobs, now),
    note: '',
    attempt: null as Attempt | null,
  });
  const site = studio.sites.find(({ id }) => id === form.values.siteId) ?? nearestSite(studio.sites, null);
  const schema = coverFormSchema(site.place.zone);

  const send = useAction(async () => {
    const clean = await form.validate(schema);
    if (!clean) return;

    // Kept with the draft, so that sending the same again, even after a restart, finds the same request.
    const { attempt } = form.values;
    const requestId = attempt?.form === hashKey([clean]) ? attempt.requestId : newRequestId();
    form.set({ attempt: { requestId, form: hashKey([clean]) } });

    const { note, ...target } = clean;
    await requestCover(requestId, { ...target, siteId: site.id }, note);
    form.discard();
    onSent(requestId);
  });

  // The rate does not change who is asked, so typing one counts nothing again.
  const toCount = standingAloneSchema.safeParse({ ...form.values, siteId: site.id, rate: null }).data;
  const canCount =
    toCount && toCount.times.length > 0 && !hasStarted(classesOfDay(toCount), site.place.zone, now);

  return { form, site, send, toCount: canCount ? toCount : null };
}
