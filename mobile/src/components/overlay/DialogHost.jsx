import { ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { useStore } from "zustand";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Card } from "@/components/common/Card";
import { IconCircle } from "@/components/common/Icon";
import { RADII } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";

/** Shows the dialog of `requestConfirmation`. Paper's modal handles Android's back button. */
export function DialogHost() {
  const { t } = useLocale();
  const { feedbackStore } = useServices();
  const dialog = useStore(feedbackStore, (state) => state.dialog);
  if (!dialog) return null;

  const {
    icon,
    title,
    message,
    confirmLabel,
    cancelLabel = t("common.cancel"),
    isDestructive,
  } = dialog;
  function closeDialog(answer) {
    feedbackStore.setState({ dialog: undefined });
    dialog.resolve(answer);
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={() => closeDialog(undefined)}
        overlayAccessibilityLabel={t("common.close")}
        contentContainerStyle={styles.container}
      >
        <Card style={styles.card}>
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.texts}>
              <IconCircle
                name={icon}
                size={56}
                {...(isDestructive && { color: "error", background: "errorContainer" })}
              />
              <AppText role="heading" variant="heading" align="center">
                {title}
              </AppText>
              <AppText color="onSurfaceVariant" align="center">
                {message}
              </AppText>
            </View>
            <ButtonRow>
              <Button variant="neutral" label={cancelLabel} onPress={() => closeDialog(false)} />
              <Button
                variant={isDestructive ? "danger" : "primary"}
                label={confirmLabel}
                onPress={() => closeDialog(true)}
              />
            </ButtonRow>
          </ScrollView>
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, margin: 24, borderRadius: RADII.sheet },
  card: { flexShrink: 1, borderRadius: RADII.sheet },
  content: { gap: 20, padding: 20, paddingTop: 24 },
  texts: { alignItems: "center", gap: 10 },
});
