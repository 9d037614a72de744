import { Button } from '@/components/primitives/Button';
import { Tag } from '@/components/primitives/Tag';
import type { Invitation } from '@/features/applications/application.logic';
import { pairId } from '@/features/validation/rules.logic';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';

import { inviteTo } from '../hiring-source';
import type { Contacts } from '../use-hiring';

export function InviteButton({
  jobId,
  instructorId,
  contacts,
}: {
  jobId: string;
  instructorId: string;
  contacts: Contacts;
}) {
  const invitation = useAction(() => inviteTo(jobId, instructorId));
  const isThisPair = ({ id }: Invitation) => id === pairId(jobId, instructorId);
  if (contacts.applied?.some(isThisPair))
    return <Tag tone="info" icon="paper-plane-outline" label={text.applications.applied} />;
  if (contacts.invited?.some(isThisPair))
    return <Tag tone="info" icon="mail-outline" label={text.hiring.invited} />;
  return <Button look="tinted" label={text.hiring.invite} onPress={invitation.run} busy={invitation.busy} />;
}
