import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { space } from '@/constants/theme';
import { useColumnStyle } from '@/hooks/layout';
import type { Paged } from '@/hooks/paged';

/** A new item does not move what is being read, unless the reader is at the start. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

interface Props<Item> {
  list: Paged<unknown>;
  items: Item[] | undefined;
  renderItem: ListRenderItem<Item>;
  empty: ReactElement;
  /** Starts at the bottom and grows upwards, as a chat does. */
  fromBottom?: boolean;
  /** The id of a first item that the user must see, however far they have scrolled. */
  returnToStartFor?: string;
}

/** A list that fetches more as its end comes near, with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { list, items, renderItem, empty, fromBottom, returnToStartFor } = props;
  const scroller = useRef<FlatList<Item>>(null);
  useEffect(() => {
    if (returnToStartFor) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [returnToStartFor]);
  const column = useColumnStyle();
  const inverted = Boolean(fromBottom && items?.length);
  const more = (): void => void list.fetchNextPage({ cancelRefetch: false });
  const unloaded = list.error ? <ErrorState error={list.error} onRetry={list.refetch} /> : <Skeleton />;
  return (
    <FlatList
      ref={scroller}
      inverted={inverted}
      maintainVisibleContentPosition={inverted ? KEEP_PLACE : undefined}
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      initialNumToRender={15}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[column, fromBottom ? { paddingTop: space.md } : { gap: space.md }]}
      onEndReached={() => list.hasNextPage && !list.isError && more()}
      ListEmptyComponent={list.data ? empty : unloaded}
      ListFooterComponent={
        list.hasNextPage ? (
          <Button label="Show more" variant="text" loading={list.isFetchingNextPage} onPress={more} />
        ) : !list.data && items?.length ? (
          unloaded
        ) : null
      }
    />
  );
}
