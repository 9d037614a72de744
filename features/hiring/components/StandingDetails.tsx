import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Inline, Stack } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';

import { describeStanding } from '../standing-labels.logic';
import type { Standing } from '../standing.logic';

const PART_LOOKS = {
  booked: { name: 'checkmark-circle', color: 'accent' },
  offered: { name: 'hourglass-outline', color: 'ink' },
  unavailable: { name: 'close-circle-outline', color: 'warning' },
  takenByOthers: { name: 'people-outline', color: 'quiet' },
} as const;

/** An application's classes and what happens next, in the words of whichever side is reading. */
export function StandingDetails({ standing, zone }: { standing: Standing; zone: string }) {
  const { parts, outlook } = describeStanding(standing, useAccount().role);
  return (
    <>
      {parts.map(({ name, title, classes }) => (
        <Inline key={name} style={{ alignItems: 'flex-start' }}>
          <Icon {...PART_LOOKS[name]} size={18} />
          <Stack grow>
            <ClassSummary title={title} classes={classes} zone={zone} color={PART_LOOKS[name].color} />
          </Stack>
        </Inline>
      ))}
      {outlook ? <AppText color="quiet">{outlook}</AppText> : null}
    </>
  );
}
