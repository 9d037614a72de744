import { Fact } from '@/components/patterns/Fact';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { Inline, Stack } from '@/components/primitives/Layout';
import { useAccount } from '@/features/account/use-account';
import { ClassSummary } from '@/features/jobs/components/ClassSummary';

import { describeStanding } from '../standing-labels.logic';
import type { Standing } from '../standing.logic';
import { AgreedPayLines } from './AgreedPayLines';
import { RateCut } from './RateCut';

/** Only her own phone knows `whyNotFree`. */
type Props = { standing: Standing; zone: string; whyNotFree?: string[] };

const PART_LOOKS = {
  booked: { name: 'checkmark-circle', color: 'accent' },
  offered: { name: 'hourglass-outline', color: 'ink' },
  unavailable: { name: 'close-circle-outline', color: 'warning' },
  takenByOthers: { name: 'people-outline', color: 'quiet' },
} as const;

/** An application's classes and what happens next, in the words of whichever side is reading. */
export function StandingDetails({ standing, zone, whyNotFree = [] }: Props) {
  const { parts, outlook } = describeStanding(standing, useAccount().role);
  return (
    <>
      {parts.map(({ name, title, classes }) => (
        <Inline key={name} style={{ alignItems: 'flex-start' }}>
          <Icon {...PART_LOOKS[name]} size={18} />
          <Stack grow>
            <ClassSummary title={title} classes={classes} zone={zone} color={PART_LOOKS[name].color} />
            {name === 'booked' && <AgreedPayLines parts={standing.agreedPay} />}
            {name === 'unavailable' &&
              whyNotFree.map((why) => (
                <Fact key={why} icon="walk-outline">
                  {why}
                </Fact>
              ))}
          </Stack>
        </Inline>
      ))}
      {standing.rateCut && <RateCut {...standing.rateCut} />}
      {outlook ? <AppText color="quiet">{outlook}</AppText> : null}
    </>
  );
}
