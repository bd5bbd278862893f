import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { IconCircle } from "@/components/common/Icon";
import { Chevron, Row } from "@/components/common/Row";
import { Spinner } from "@/components/common/Spinner";

export function SettingRow({ icon, value, count, isDestructive, isBusy, onPress, ...rowProps }) {
  const trailing = (
    <View style={styles.trailing}>
      {value && <SecondaryText>{value}</SecondaryText>}
      {count > 0 && <Badge label={count} color="onPrimary" background="primary" />}
      {isBusy ? <Spinner /> : onPress && !isDestructive && <Chevron />}
    </View>
  );
  return (
    <Row
      leading={
        <IconCircle
          name={icon}
          size={36}
          {...(isDestructive && { color: "error", background: "errorContainer" })}
        />
      }
      titleColor={isDestructive ? "error" : undefined}
      trailing={trailing}
      disabled={isBusy}
      onPress={onPress}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: "row", alignItems: "center", gap: 4 },
});
