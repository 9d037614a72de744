import pLimit from 'p-limit';
import { z } from 'zod';

import { parseRow } from '@/services/documents';
import { queryClient } from '@/services/query-cache';
import { callServer } from '@/services/server-calls';
import { documentKey } from '@/services/subscriptions';
import { editBetween } from '@/utils/edits';

import { useUnsentAvailability } from './availability-store';
import { availabilityCollection } from './availability.collection';
import { saveAvailabilityCall } from './availability.logic';
import { eraseBusyTimesCall, saveBusyTimesCall } from './busy-times.logic';

const oneAtATime = pLimit(1);

export const sendAvailability = (userId: string) =>
  oneAtATime(async () => {
    const { edit } = useUnsentAvailability.getState();
    if (!edit) return;
    const saved = await callServer(saveAvailabilityCall, {
      edit: editBetween(edit.base, edit.edited),
      home: edit.edited.home,
    });

    const latest = useUnsentAvailability.getState().edit;
    if (!latest) return;
    const document = availabilityCollection.doc({ userId });
    queryClient.setQueryData(documentKey(document), parseRow(document.schema, { ...saved, id: userId }));
    useUnsentAvailability.setState({
      edit: latest === edit ? null : { base: edit.edited, edited: latest.edited },
    });
  });

// In the same queue, so that the answer to an earlier edit cannot put older busy times back on screen.
export const sendBusyTimes = (input: z.infer<typeof saveBusyTimesCall.input>) =>
  oneAtATime(() => callServer(saveBusyTimesCall, input));

export const eraseBusyTimes = () => oneAtATime(() => callServer(eraseBusyTimesCall, {}));
