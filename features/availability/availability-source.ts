import pLimit from 'p-limit';

import { parseRow } from '@/services/documents';
import { queryClient } from '@/services/query-cache';
import { callServer } from '@/services/server-calls';
import { documentKey } from '@/services/subscriptions';
import { editBetween } from '@/utils/edits';

import { useUnsentAvailability } from './availability-store';
import { availabilityCollection } from './availability.collection';
import { saveAvailabilityCall } from './availability.logic';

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
