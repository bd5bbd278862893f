import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Card, RowGroup } from "@/components/common/Card";
import { RADII, SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useColor } from "@/hooks/useColor";

/** Pulses its children. Reanimated holds them still under the reduced-motion setting. */
export function Skeleton({ children }) {
  const { t } = useLocale();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={pulseStyle}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = "100%", height = 12, radius = 6 }) {
  return (
    <View
      style={{ width, height, borderRadius: radius, backgroundColor: useColor("outlineVariant") }}
    />
  );
}

export function SkeletonRows({ rowCount = 5, pictureSize = 40 }) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={pictureSize} height={pictureSize} radius={RADII.thumbnail} />
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 ? "55%" : "75%"} />
              <SkeletonBlock width="40%" height={10} />
            </View>
            <SkeletonBlock width={48} height={16} />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

/** A card with a caption, a large figure and a block of `bodyHeight`. */
export function SkeletonCard({ bodyHeight }) {
  return (
    <Skeleton>
      <Card isPadded>
        <SkeletonBlock width="40%" height={14} />
        <SkeletonBlock width={110} height={34} />
        <SkeletonBlock height={bodyHeight} radius={RADII.thumbnail} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.side,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 8 },
});
