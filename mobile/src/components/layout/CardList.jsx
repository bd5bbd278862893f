import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Hairline } from "@/components/common/Card";
import { SkeletonRows } from "@/components/feedback/Skeleton";
import { useScrollPadding } from "@/components/layout/Screen";
import { RADII, SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useColor } from "@/hooks/useColor";

// FlashList would otherwise scroll a row that arrives at the top out of view.
const KEEP_SCROLL_OFFSET = { disabled: true };

function NextPageState({ query }) {
  const { t } = useLocale();
  if (query.isFetchNextPageError) {
    return <Button variant="text" label={t("common.retry")} onPress={query.fetchNextPage} />;
  }
  return query.isFetchingNextPage && <SkeletonRows rowCount={1} />;
}

/**
 * A virtualised list whose rows form one card. With `pagedQuery` it loads more at its end, and it
 * returns to the top when `scrollKey` changes.
 */
export function CardList({
  items,
  renderRow,
  getKey = ({ id }) => id,
  header,
  empty,
  footer,
  pagedQuery,
  scrollKey,
}) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);
  const backgroundColor = useColor("surface");

  function loadNextPage() {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetching) pagedQuery.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor },
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Hairline />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.section}>
          {header}
          <View />
        </View>
      }
      ListFooterComponent={
        <View style={styles.section}>
          {items.length === 0 ? empty : <View />}
          {pagedQuery && <NextPageState query={pagedQuery} />}
          {footer}
        </View>
      }
      onEndReached={loadNextPage}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useScrollPadding()}
    />
  );
}

const styles = StyleSheet.create({
  // The empty views above make this gap also separate the header and the footer from the rows.
  section: { gap: SPACING.gap },
  row: { overflow: "hidden" },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
