import { Button } from '@/components/primitives/Button';
import { Tag } from '@/components/primitives/Tag';
import type { Invitation } from '@/features/applications/application.logic';
import { pairId } from '@/features/validation/rules.logic';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';

import { inviteTo } from '../hiring-source';

export function InviteButton({
  jobId,
  instructorId,
  sent,
}: {
  jobId: string;
  instructorId: string;
  sent: Invitation[];
}) {
  const invitation = useAction(() => inviteTo(jobId, instructorId));
  if (sent.some(({ id }) => id === pairId(jobId, instructorId)))
    return <Tag tone="info" icon="mail-outline" label={text.hiring.invited} />;
  return <Button look="tinted" label={text.hiring.invite} onPress={invitation.run} busy={invitation.busy} />;
}
