import { Button } from '@/components/primitives/Button';
import { Tag } from '@/components/primitives/Tag';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';

import { inviteTo } from '../hiring-source';
import { useContactWith } from '../use-hiring';

export function InviteButton({ jobId, instructorId }: { jobId: string; instructorId: string }) {
  const { applied, invited } = useContactWith(jobId, instructorId);
  const invitation = useAction(() => inviteTo(jobId, instructorId));
  if (applied) return <Tag tone="info" icon="paper-plane-outline" label={text.applications.applied} />;
  if (invited) return <Tag tone="info" icon="mail-outline" label={text.hiring.invited} />;
  return <Button look="tinted" label={text.hiring.invite} onPress={invitation.run} busy={invitation.busy} />;
}
