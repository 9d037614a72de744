import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, RefreshControl } from 'react-native';

import { SPACE } from '@/constants/tokens';
import type { PagedList } from '@/hooks/loadable.logic';
import { useAction } from '@/hooks/use-action';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';

import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { Stack } from '../primitives/Layout';
import { Loaded } from './Loaded';
import { UnreadableNotice } from './UnreadableNotice';

type Props<Item> = {
  list: PagedList<Item>;
  renderItem(item: Item): ReactElement;
  empty: ReactNode;
  header?: ReactElement | null;
};

function MoreButton({ list }: { list: PagedList<unknown> }) {
  const palette = usePalette();
  if (list.more === 'none') return null;
  if (list.more === 'loading')
    return <ActivityIndicator color={palette.accent} accessibilityLabel={text.common.loading} />;
  return <Button look="tinted" label={text.common.more[list.more]} onPress={list.loadMore} />;
}

export function ListFooter({ list }: { list: PagedList<unknown> }) {
  if (!list.unreadable) return <MoreButton list={list} />;
  return (
    <Stack>
      <UnreadableNotice count={list.unreadable} />
      <MoreButton list={list} />
    </Stack>
  );
}

/** A virtualised, paged list with its loading, failed and empty states. */
export function ItemList<Item extends { id: string }>({ list, renderItem, empty, header }: Props<Item>) {
  const palette = usePalette();
  const refresh = useAction(() => list.refresh?.());
  const nothingYet = (
    <AppText color="quiet" centred>
      {text.common.nothingSoFar}
    </AppText>
  );
  return (
    <FlatList
      data={list.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Loaded from={list} nested>
          {() => (list.more === 'none' ? empty : nothingYet)}
        </Loaded>
      }
      ListFooterComponent={<ListFooter list={list} />}
      onEndReached={() => list.more === 'available' && list.loadMore()}
      onEndReachedThreshold={0.5}
      refreshControl={
        list.refresh && (
          <RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} tintColor={palette.accent} />
        )
      }
      initialNumToRender={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm }}
    />
  );
}
