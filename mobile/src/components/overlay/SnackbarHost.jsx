import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Row";
import { StatusLine } from "@/components/common/StatusLine";
import { ProductThumbnail } from "@/components/product/ProductThumbnail";
import { SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useUnsentEntries } from "@/hooks/state/useOutbox";

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
/** Clears both the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 78;

function Snackbar({ message, icon = "check-circle", isError, product, action }) {
  const { feedbackStore } = useServices();
  const { colors, dark } = useTheme();
  const hasAction = Boolean(action);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => feedbackStore.setState({ snackbar: undefined }),
      hasAction ? ACTION_DURATION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [feedbackStore, hasAction, message]);

  function runAction() {
    feedbackStore.setState({ snackbar: undefined });
    action.onPress();
  }

  const iconColor = isError ? "error" : "primary";
  const content = product
    ? {
        leading: <ProductThumbnail product={product} size={44} />,
        title: product.name,
        titleLines: 1,
        subtitle: <StatusLine icon={icon} iconColor={iconColor} text={message} />,
      }
    : {
        leading: <Icon name={icon} color={iconColor} />,
        title: message,
        titleLines: 5,
      };
  return (
    <Card isFloating style={dark && { backgroundColor: colors.surfaceVariant }}>
      <Row
        {...content}
        action={action && <Button variant="text" label={action.label} onPress={runAction} />}
      />
    </Card>
  );
}

export function SnackbarHost() {
  const snackbar = useStore(useServices().feedbackStore, (state) => state.snackbar);
  const insets = useSafeAreaInsets();
  const { t } = useLocale();
  // The server can refuse a price while its snackbar still says "saved".
  const isRefused = useUnsentEntries().some(({ id }) => id === snackbar?.entryId);
  const refusal = isRefused && {
    message: t("outbox.notSent"),
    icon: "alert-circle",
    isError: true,
  };
  return (
    snackbar && (
      <Animated.View
        key={snackbar.id}
        entering={FadeInDown}
        exiting={FadeOut}
        style={[
          styles.host,
          snackbar.isAtTop
            ? { top: insets.top + SPACING.gap }
            : { bottom: insets.bottom + BOTTOM_OFFSET },
        ]}
      >
        <Snackbar {...snackbar} {...refusal} />
      </Animated.View>
    )
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: SPACING.side, right: SPACING.side },
});
