import { Button } from '@/components/primitives/Button';
import { Chip } from '@/components/primitives/Chip';
import { Inline, Stack } from '@/components/primitives/Layout';
import { text } from '@/localization';

import { STUDIO_STAGES, type Application, type StudioStage } from '../application.collection';
import type { Standing } from '../standing.logic';
import { useBooking } from '../use-bookings';
import { ReleaseButton } from './ReleaseButton';

type Props = {
  application: Application;
  next: Standing['next']['studio'];
  onMove(stage: StudioStage): void;
  busy: boolean;
};

/** The next action is the one filled button. Every other stage stays within reach. */
export function ApplicantActions({ application, next, onMove, busy }: Props) {
  const booking = useBooking(application).data;
  const { moveTo } = text.hiring;
  const hasButton = (stage: StudioStage) => stage === 'declined' || (stage === 'hired' && next !== null);

  return (
    <Stack gap="sm">
      {next && (
        <Button label={text.standing.studio.actions[next]} onPress={() => onMove('hired')} disabled={busy} />
      )}
      {booking && <ReleaseButton booking={booking} look="danger" />}
      <Inline wrap gap="xs">
        {STUDIO_STAGES.filter((stage) => stage !== application.stage && !hasButton(stage)).map((stage) => (
          <Chip key={stage} label={moveTo[stage]} onPress={() => onMove(stage)} disabled={busy} />
        ))}
        {application.stage !== 'declined' && (
          <Button look="warning" label={moveTo.declined} onPress={() => onMove('declined')} disabled={busy} />
        )}
      </Inline>
    </Stack>
  );
}
