import { useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { ListFooter } from '@/components/patterns/ItemList';
import { Button } from '@/components/primitives/Button';
import { SPACE } from '@/constants/tokens';
import type { PagedList } from '@/hooks/loadable.logic';
import { useIsWatching } from '@/hooks/use-is-watching';
import { text } from '@/localization';

import type { Message } from '../message.collection';
import { markRead, useReadUpTo } from '../messaging-store';
import type { Bubble } from '../use-threads';
import { MessageBubble } from './MessageBubble';

/** This near the newest message, it is in view. */
const NEAR_THE_END = 24;

type Props = {
  threadId: string;
  messages: PagedList<Message>;
  bubbles: Bubble[];
  onReport(messageId: string): void;
};

/** Marks messages read only while the newest is in view. Scrolled up, it says how many wait below. */
export function MessageList({ threadId, messages, bubbles, onReport }: Props) {
  const list = useRef<FlatList<Bubble>>(null);
  const [atEnd, setAtEnd] = useState(true);
  const reading = useIsWatching() && atEnd;
  const readUpTo = useReadUpTo((threads) => threads[threadId] ?? 0);
  const receivedAt = bubbles.flatMap((bubble) => (bubble.mine || bubble.outgoing ? [] : bubble.sentAt));
  const waiting = receivedAt.filter((sentAt) => sentAt > readUpTo).length;

  const [newestAt] = receivedAt;
  useEffect(() => {
    if (reading && newestAt) markRead(threadId, newestAt);
  }, [reading, newestAt, threadId]);

  const justWrittenId = bubbles[0]?.outgoing?.clientId;
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToOffset({ offset: 0 });
  }, [justWrittenId]);

  return (
    <View style={{ flex: 1 }}>
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        data={bubbles}
        renderItem={({ item }) => <MessageBubble bubble={item} onReport={() => onReport(item.id)} />}
        ListFooterComponent={<ListFooter list={messages} />}
        onEndReached={() => messages.more === 'available' && messages.loadMore()}
        onScroll={({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.y <= NEAR_THE_END)}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: SPACE.md, padding: SPACE.lg }}
      />
      {!atEnd && (
        <View style={{ position: 'absolute', bottom: SPACE.sm, alignSelf: 'center' }}>
          <Button
            icon="arrow-down"
            look={waiting > 0 ? 'filled' : 'tinted'}
            label={text.messages.toLatest(waiting)}
            onPress={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}
