import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { useLocale } from "@/contexts/LocaleContext";

const ACTION_WIDTH = 96;

/**
 * Removes its row on a swipe to the left.
 * @param {{ children: (accessibilityProps: object) => import("react").ReactNode }} props `children` puts
 *   the props of the screen-reader action on the row's focusable element
 */
export function SwipeRow({ onRemove, children }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const label = t("common.remove");
  return (
    <Swipeable
      rightThreshold={ACTION_WIDTH * 0.8}
      overshootRight={false}
      onSwipeableOpen={onRemove}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.errorContainer }]}>
          <Icon name="delete-outline" color="error" />
          <AppText variant="chip" color="error">
            {label}
          </AppText>
        </View>
      )}
    >
      {children({
        accessibilityActions: [{ name: "remove", label }],
        onAccessibilityAction: onRemove,
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: "center", justifyContent: "center" },
});
