import { StyleSheet, View, useWindowDimensions } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { RADII } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useCategories, useCategoryStyle } from "@/hooks/queries/useCategories";

const TILE_HEIGHT = 98;
const SKELETON_TILE_COUNT = 12;

function CategoryTile({ category, onPress }) {
  const { getCategoryName } = useLocale();
  const { icon, color, tint } = useCategoryStyle(category.id);
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.cell, styles.tile, { backgroundColor: tint, minWidth: 90 * fontScale }]}
    >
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
      <View style={styles.grid}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} style={styles.cell}>
            <SkeletonBlock height={TILE_HEIGHT} radius={RADII.card} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
  if (!query.data) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <View style={styles.grid}>
      {listChildren(null).map((category) => (
        <CategoryTile key={category.id} category={category} onPress={() => onSelect(category.id)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  cell: { flexGrow: 1, flexBasis: "30%" },
  tile: {
    minHeight: TILE_HEIGHT,
    alignItems: "center",
    gap: 6,
    paddingTop: 18,
    paddingBottom: 10,
    paddingHorizontal: 2,
    borderRadius: RADII.card,
  },
});
