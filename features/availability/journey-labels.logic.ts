import type { TightJourney } from '@/engine/tight-journeys';
import { text } from '@/localization';

/** "About 65 min from Uxbridge; you have 30". */
export function describeJourney({ direction, label, needed, available, isJourney }: TightJourney) {
  const words = text.fit[isJourney ? 'journey' : 'leastGap'];
  return words[direction](needed, label || text.fit.somethingElse, available);
}
