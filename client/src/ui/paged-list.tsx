import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { OnlineButton } from './button';
import { QueryView } from './states';
import { layout } from './theme';

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<Item[]>;
  emptyState: ReactElement;
  ref?: Ref<FlatList<Item>>;
}

function RowSeparator(): ReactNode {
  return <Divider />;
}

/** A virtualized list that loads the next page near its end. */
export function PagedList<Item>({
  query,
  emptyState,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const loadNextPage = (): void => void (hasNextPage && fetchNextPage({ cancelRefetch: false }));
  return (
    <QueryView query={query}>
      {(items) => (
        <FlatList
          data={items}
          ItemSeparatorComponent={RowSeparator}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            hasNextPage ? (
              <OnlineButton
                mode="text"
                label="Show more"
                isPending={isFetchingNextPage}
                onPress={loadNextPage}
                style={layout.padded}
              />
            ) : null
          }
          onEndReached={loadNextPage}
          keyboardShouldPersistTaps="handled"
          windowSize={7}
          contentContainerStyle={[styles.content, contentContainerStyle]}
          {...listProps}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
