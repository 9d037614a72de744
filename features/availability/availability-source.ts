import pLimit from 'p-limit';

import { documentAt, parseDocument, transact } from '@/services/documents';
import { queryClient } from '@/services/query-cache';
import { documentKey } from '@/services/subscriptions';
import { DAY } from '@/utils/dates';
import { dateIn } from '@/utils/time-zones';

import { applyEdit } from './availability-edits.logic';
import { useUnsentAvailability } from './availability-store';
import { availabilitySchema, storedAvailability } from './availability.logic';

const oneAtATime = pLimit(1);

export const sendAvailability = (userId: string) =>
  oneAtATime(async () => {
    const { edit } = useUnsentAvailability.getState();
    if (!edit) return;
    const path = `availability/${userId}`;
    const saved = await transact(async (transaction) => {
      const merged = applyEdit(
        parseDocument(availabilitySchema, await transaction.get(documentAt(path))),
        edit,
      );
      transaction.set(documentAt(path), storedAvailability(merged, dateIn('UTC', Date.now() - DAY)));
      return merged;
    });
    const latest = useUnsentAvailability.getState().edit;
    if (!latest) return;
    queryClient.setQueryData(documentKey(path), saved);
    useUnsentAvailability.setState({
      edit: latest === edit ? null : { base: edit.edited, edited: latest.edited },
    });
  });
