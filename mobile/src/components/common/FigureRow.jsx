import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";

/** @param {{ figures: { label: string, value: string }[] }} props */
export function FigureRow({ figures }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <SecondaryText>{label}</SecondaryText>
          <AppText variant="rowPrice">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  figure: { flexGrow: 1, minWidth: "30%", alignItems: "center" },
});
