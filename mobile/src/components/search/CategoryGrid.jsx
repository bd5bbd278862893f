import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { RADII } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useCategories, useCategoryStyle } from "@/hooks/queries/useCategories";
import { useIsLargeText } from "@/hooks/useIsLargeText";

const TILE_HEIGHT = 98;
const TILE_GAP = 10;
const SKELETON_TILE_COUNT = 12;

function TileGrid({ children }) {
  const width = useIsLargeText() ? "50%" : "33.33%";
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (
        <View style={[styles.cell, { width }]}>{tile}</View>
      ))}
    </View>
  );
}

function CategoryTile({ category, onPress }) {
  const { getCategoryName } = useLocale();
  const { icon, color, tint } = useCategoryStyle(category.id);
  return (
    <Touchable onPress={onPress} style={[styles.tile, { backgroundColor: tint }]}>
      <Icon name={icon} size={34} color={color} />
      <AppText variant="chip" align="center">
        {getCategoryName(category)}
      </AppText>
    </Touchable>
  );
}

export function CategoryGrid({ onSelect }) {
  const { query, listChildren } = useCategories();
  const skeleton = (
    <Skeleton>
      <TileGrid>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <SkeletonBlock key={index} height={TILE_HEIGHT} radius={RADII.card} />
        ))}
      </TileGrid>
    </Skeleton>
  );
  if (!query.data) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <TileGrid>
      {listChildren(null).map((category) => (
        <CategoryTile key={category.id} category={category} onPress={() => onSelect(category.id)} />
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    alignItems: "center",
    gap: 6,
    paddingTop: 18,
    paddingBottom: 10,
    paddingHorizontal: 6,
    borderRadius: RADII.card,
  },
});
