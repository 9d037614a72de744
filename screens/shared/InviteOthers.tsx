import { hasHours } from '@/engine/schedule';
import { useAccount } from '@/features/account/use-account';
import { useAvailability } from '@/features/availability/use-availability';
import { InvitePrompt } from '@/features/links/components/InvitePrompt';
import { shareLink } from '@/features/links/share-source';
import { DEFAULT_PREFERENCES } from '@/features/notifications/settings.collection';
import { usePreferences } from '@/features/notifications/use-notices';
import { useMyResume } from '@/features/profiles/use-resumes';
import { useMyStudio } from '@/features/profiles/use-studios';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';

function InviteTeachers() {
  const studio = useMyStudio().data;
  const words = text.sharing;
  const share = useAction(() =>
    studio
      ? shareLink(words.toTeachers(studio.name), { name: 'StudioDetail', params: { studioId: studio.id } })
      : shareLink(words.app),
  );
  return <InvitePrompt label={words.inviteTeachers} note={words.alerts.teachers} onPress={share.run} />;
}

function InviteStudios() {
  const isPublished = useMyResume().data?.status === 'published';
  const availability = useAvailability().data;
  const { jobAlerts } = usePreferences().data ?? DEFAULT_PREFERENCES;
  const words = text.sharing;
  const share = useAction(() => shareLink(words.toStudios));

  const whenOn =
    isPublished && availability && hasHours(availability) ? words.alerts.jobs : words.alerts.jobsOnceReady;
  return (
    <InvitePrompt
      label={words.inviteStudios}
      note={jobAlerts ? whenOn : words.alerts.jobsOff}
      onPress={share.run}
    />
  );
}

/** Invites people of the other side, for when a list has none. */
export function InviteOthers() {
  return useAccount().role === 'studio' ? <InviteTeachers /> : <InviteStudios />;
}
