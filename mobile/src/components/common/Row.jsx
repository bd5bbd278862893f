import { StyleSheet, View, useWindowDimensions } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { SPACING } from "@/constants/layout";

/** The figures move under the texts when they would leave less than this. */
const MIN_TEXT_WIDTH = 80;

/**
 * A picture, two lines of text and figures on the right. `action` is a control of its own at the end,
 * outside the pressable part, so that a screen reader can reach it.
 */
export function Row({
  leading,
  title,
  titleColor,
  titleLines = 2,
  badge,
  subtitle,
  trailing,
  action,
  onPress,
  style,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  const Body = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Body
        accessible
        onPress={onPress && (() => onPress())}
        style={[styles.body, action && styles.bodyBeforeAction, style]}
        {...props}
      >
        {leading}
        <View style={styles.columns}>
          <View style={[styles.texts, trailing && { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
            <View style={styles.titleLine}>
              <AppText
                variant="rowTitle"
                color={titleColor}
                numberOfLines={titleLines}
                style={styles.title}
              >
                {title}
              </AppText>
              {badge}
            </View>
            {typeof subtitle === "string"
              ? subtitle !== "" && <SecondaryText numberOfLines={3}>{subtitle}</SecondaryText>
              : subtitle}
          </View>
          {trailing}
        </View>
      </Body>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

export function Chevron() {
  return <Icon name="chevron-right" />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.side,
    paddingVertical: 10,
  },
  bodyBeforeAction: { paddingRight: 0 },
  columns: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 10,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  title: { flexShrink: 1 },
  action: { paddingRight: 2 },
});
