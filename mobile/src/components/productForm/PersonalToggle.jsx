import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import { SecondaryText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Row } from "@/components/common/Row";
import { RADII } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useColor } from "@/hooks/useColor";

export function PersonalToggle({ control }) {
  const { t } = useLocale();
  const { field } = useController({ control, name: "isPersonal" });
  return (
    <Row
      role="switch"
      aria-checked={field.value}
      leading={<Icon name={field.value ? "lock-outline" : "earth"} color="primary" />}
      title={t("productForm.personal")}
      subtitle={
        <SecondaryText>
          {t(field.value ? "productForm.personalOn" : "productForm.personalOff")}
        </SecondaryText>
      }
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch value={field.value} />
        </View>
      }
      onPress={() => field.onChange(!field.value)}
      style={[styles.row, { backgroundColor: useColor("background") }]}
    />
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADII.control },
  switch: { pointerEvents: "none" },
});
