import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { Button, Group, layout, Loaded, RevealingScroll } from '@/components/ui';
import type { PageRow, Pages } from '@/hooks/data/queries';
import { usePalette } from '@/hooks/theme/usePalette';
import { WIDTH } from '@/theme/metrics';
import { useColumn } from './Page';

interface Props<Row extends PageRow> {
  pages: Pages<Row>;
  width?: number;
  header?: ReactNode;
  empty: ReactElement;
  row(item: Row): ReactElement;
}

/** A list that loads more as it scrolls, and again on a pull. */
export function PagedList<Row extends PageRow>({
  pages,
  width = WIDTH.page,
  header,
  empty,
  row,
}: Props<Row>) {
  const { accentText } = usePalette();
  const [pulled, setPulled] = useState(false);
  const loadMore = () => void (pages.hasNextPage && pages.fetchNextPage({ cancelRefetch: false }));

  function pull() {
    setPulled(true);
    void pages.refetch().finally(() => setPulled(false));
  }

  return (
    <FlatList
      data={pages.data}
      renderScrollComponent={(props) => <RevealingScroll {...props} />}
      renderItem={({ item }) => <Group>{row(item)}</Group>}
      contentContainerStyle={[useColumn(width), { gap: 8 }]}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      refreshControl={
        <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={accentText} colors={[accentText]} />
      }
      onEndReached={pages.error ? undefined : loadMore}
      ListHeaderComponent={
        <View style={layout.form}>
          {header}
          <Loaded query={pages}>{(rows) => !rows.length && empty}</Loaded>
        </View>
      }
      ListFooterComponent={
        pages.hasNextPage ? (
          <Button kind="quiet" label="Show more" busy={pages.isFetchingNextPage} onPress={loadMore} />
        ) : null
      }
    />
  );
}
