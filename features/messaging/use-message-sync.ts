import { useEffect, useRef } from 'react';

import { useAccount } from '@/features/account/use-account';
import { useBackgroundTask } from '@/hooks/use-background-task';

import { outboxSenderFor, sendReadMarker } from './messaging-source';
import { useOutbox, useReadUpTo } from './messaging-store';
import { useUnreadThreads } from './use-unread';

function useOutboxSending() {
  const { userId } = useAccount();
  const sender = useRef<ReturnType<typeof outboxSenderFor>>(null);
  useEffect(() => {
    sender.current = outboxSenderFor(userId);
    return sender.current.stop;
  }, [userId]);
  useBackgroundTask(async () => sender.current?.flush(), useOutbox().messages);
}

function useReadMarkerSending() {
  const { userId } = useAccount();
  const threads = useUnreadThreads();
  // The server needs a marker only for a thread that it still counts as unread.
  const due = Object.entries(useReadUpTo()).filter(([threadId]) => threadId in threads);
  useBackgroundTask(
    () => Promise.all(due.map(([threadId, upTo]) => sendReadMarker(userId, threadId, upTo))),
    due.join(),
  );
}

/** Takes queued messages and read marks to the server, whichever screen is open. */
export function useMessageSync() {
  useOutboxSending();
  useReadMarkerSending();
}
