import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { RADII } from "@/constants/layout";
import { useColor } from "@/hooks/useColor";

const TONES = {
  info: {
    background: "secondaryContainer",
    color: "onSecondaryContainer",
    icon: "information-outline",
  },
  error: { background: "errorContainer", color: "error", icon: "alert-circle-outline" },
  inverse: { background: "inverseSurface", color: "inverseOnSurface", icon: "cloud-off-outline" },
};

/** @param {{ action?: { label: string, isBusy?: boolean, onPress: Function } }} props */
export function Notice({ message, tone = "info", icon, action }) {
  const { background, color, icon: defaultIcon } = TONES[tone];
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: useColor(background) },
        action && styles.withAction,
      ]}
    >
      <Icon name={icon ?? defaultIcon} size={19} color={color} />
      <SecondaryText role="alert" aria-live="polite" color={color} style={styles.message}>
        {message}
      </SecondaryText>
      {action && <Button variant={{ background, color }} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
  },
  withAction: { paddingRight: 2 },
  message: { flex: 1, paddingVertical: 10 },
});
