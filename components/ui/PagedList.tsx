import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Column } from "@/components/ui/Layout";
import { Notice } from "@/components/ui/Notice";
import { QueryFallback, type QueryState } from "@/components/ui/QueryView";
import { useRowRemovalAnimation } from "@/components/ui/useRowRemovalAnimation";
import { useScrollProps } from "@/components/ui/useScrollProps";
import { spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface PagingState {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface ListProps<TItem> {
  renderItem: (item: TItem, index: number) => ReactElement | null;
  /** Shown when the query succeeded with no items: an `EmptyState` or a `NoMatchState`. */
  empty: ReactElement;
  skeleton?: ReactNode;
  /** Scrolls with the list and stays mounted in every state. */
  header?: ReactNode;
  /** What pull to refresh runs, when the screen shows more than `query`. */
  onRefresh?: () => Promise<unknown>;
  /** Items of different shapes must return different types, so that cells are recycled by shape. */
  getItemType?: (item: TItem, index: number) => string;
}

interface QueryListProps<TItem> extends ListProps<TItem> {
  query: QueryState<unknown> & Partial<PagingState>;
  items: readonly TItem[];
  getKey: (item: TItem) => string | number;
}

const ROW_ENTRANCE = FadeIn.duration(200);

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

function PagingFooter({ query }: { query: Partial<PagingState> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.accent}
        style={styles.footer}
      />
    );
  }
  if (!query.isFetchNextPageError) {
    return null;
  }
  const retryAction = {
    label: t("common.actions.retry"),
    onPress: () => void query.fetchNextPage?.(),
  };
  return (
    <View style={styles.footer}>
      <Notice tone="error" title={t("common.loadError.nextPage")} action={retryAction} />
    </View>
  );
}

/** A list body over `items` that the caller derives from `query`, which may be paged or not. */
export function QueryList<TItem>({
  query,
  items,
  getKey,
  renderItem,
  empty,
  skeleton,
  header,
  getItemType,
  onRefresh = query.refetch,
}: QueryListProps<TItem>): ReactElement {
  const scrollProps = useScrollProps(onRefresh);
  const listRef = useRef<FlashListRef<TItem>>(null);
  const visibleItems = useRowRemovalAnimation(listRef, items, getKey);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      data={visibleItems}
      keyExtractor={(item) => String(getKey(item))}
      renderItem={({ item, index }) => (
        <Animated.View entering={ROW_ENTRANCE}>{renderItem(item, index)}</Animated.View>
      )}
      getItemType={getItemType}
      // The default would keep the old first row in place and hide a new one above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListEmptyComponent={
        query.data === undefined ? <QueryFallback query={query} skeleton={skeleton} /> : empty
      }
      ListFooterComponent={<PagingFooter query={query} />}
    />
  );
}

interface PagedListProps<TItem> extends ListProps<TItem> {
  query: QueryState<{ pages: { items: TItem[] }[] }> & PagingState;
}

function getItemId(item: { id: string | number }): string | number {
  return item.id;
}

/** A list body over an infinite query whose pages hold `items` with an `id`. */
export function PagedList<TItem extends { id: string | number }>(
  props: PagedListProps<TItem>,
): ReactElement {
  const { data } = props.query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return <QueryList {...props} items={items} getKey={getItemId} />;
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  header: { paddingBottom: spacing.md },
  footer: { marginTop: spacing.lg },
});
