import { Tag } from '@/components/primitives/Tag';
import type { Tone } from '@/constants/tokens';
import { text } from '@/localization';

import type { Stage } from '../application.collection';

const STAGE_TONES: Record<Stage, Tone> = {
  new: 'info',
  shortlisted: 'warning',
  interview: 'warning',
  hired: 'accent',
  declined: 'danger',
  withdrawn: 'neutral',
  other: 'neutral',
};

export function StageTag({ stage }: { stage: Stage }) {
  return <Tag tone={STAGE_TONES[stage]} icon="paper-plane-outline" label={text.stages[stage]} />;
}
