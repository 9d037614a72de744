import { isWithinLimits } from '@/features/availability/availability-limits.logic';
import { availabilityCollection } from '@/features/availability/availability.collection';
import type { Row } from '@/services/row.logic';

import { parseOrSkip } from '../reading';

export function usableAvailability(row: Row | null | undefined) {
  const availability = parseOrSkip(availabilityCollection.reader, row);
  return availability && isWithinLimits(availability) ? availability : null;
}
