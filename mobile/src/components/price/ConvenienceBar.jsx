import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SecondaryText } from "@/components/common/AppText";
import { BAR_COLORS } from "@/constants/colors";
import { useLocale } from "@/contexts/LocaleContext";
import { describeVerdict } from "@/utils/verdicts";

const MARKER_SIZE = 22;

/** @param {{ verdict: import("@cartellino/domain/convenience").Verdict }} props */
export function ConvenienceBar({ verdict, emptyCaption, hasCaption = true }) {
  const locale = useLocale();
  const { t, formatPrice } = locale;
  const { colors } = useTheme();
  const isKnown = verdict.level !== "unknown";
  const captions = isKnown
    ? [
        t("verdict.lowest", { price: formatPrice(verdict.minCents) }),
        t("verdict.highest", { price: formatPrice(verdict.maxCents) }),
      ]
    : [emptyCaption ?? t("verdict.needsMore")];

  return (
    <View
      accessible
      role="img"
      aria-label={[isKnown && describeVerdict(locale, verdict), ...captions]
        .filter(Boolean)
        .join(". ")}
    >
      <View style={styles.track}>
        {BAR_COLORS.map((color) => (
          <View
            key={color}
            style={[
              styles.segment,
              isKnown
                ? { backgroundColor: color }
                : { backgroundColor: colors.outline, opacity: 0.35 },
            ]}
          />
        ))}
        {isKnown && (
          <View style={styles.markerRange}>
            <View
              style={[
                styles.marker,
                {
                  left: `${verdict.position * 100}%`,
                  backgroundColor: colors.surface,
                  borderColor: colors.onSurface,
                },
              ]}
            />
          </View>
        )}
      </View>
      {hasCaption && (
        <View style={styles.captions}>
          {captions.map((caption) => (
            <SecondaryText key={caption}>{caption}</SecondaryText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MARKER_SIZE, flexDirection: "row", alignItems: "center", gap: 3 },
  segment: { flex: 1, height: 10, borderRadius: 5 },
  markerRange: { position: "absolute", top: 0, left: 0, right: MARKER_SIZE },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 4,
  },
  captions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 8,
    marginTop: 2,
  },
});
