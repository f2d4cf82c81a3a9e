import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import type {Loadable, Paging} from '../utils/loadable';
import {WideButton} from './WideButton';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {NotLoaded} from './NotLoaded';
import type {BlockShape} from './PulsingBlocks';
import {SyncBanner} from './SyncBanner';

interface Props<Item> {
  source: Loadable<Item[]> & {paging?: Paging};
  shape: BlockShape;
  empty: EmptyStateProps;
  header?: ReactNode;
  twoColumns?: boolean;
  renderItem(item: Item): ReactElement;
}

/** A virtualised list with its loading, empty, failed and offline states. */
export function SavedList<Item extends {id: string}>({
  source,
  shape,
  empty,
  header,
  twoColumns,
  renderItem,
}: Props<Item>): ReactNode {
  const {t} = useTranslation();
  const refreshControl = usePullToRefresh(source.refresh);
  const {paging} = source;
  return (
    <FlatList
      // A list cannot change its columns once mounted.
      key={String(twoColumns)}
      data={source.data}
      renderItem={({item}) => renderItem(item)}
      numColumns={twoColumns ? 2 : 1}
      columnWrapperStyle={twoColumns ? styles.gapped : undefined}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <View style={styles.gapped}>
          <SyncBanner source={source} />
          {header}
          {/* Makes a gap above the first item only when something stands there. */}
          <View />
        </View>
      }
      ListEmptyComponent={
        source.data ? (
          <EmptyState {...empty} />
        ) : (
          <NotLoaded source={source} shape={shape} />
        )
      }
      ListFooterComponent={
        paging?.hasMore ? (
          <WideButton
            look="plain"
            label={t('common.showMore')}
            busy={paging.loadingMore}
            onPress={paging.loadMore}
          />
        ) : null
      }
      onEndReached={
        paging?.hasMore && !source.failure ? paging.loadMore : undefined
      }
    />
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: {padding: 16},
  gapped: {gap: 12},
  gap: {height: 12},
});
