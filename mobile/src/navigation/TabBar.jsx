import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { useLocale } from "@/contexts/LocaleContext";
import { playSelectionHaptic } from "@/utils/haptics";

const TAB_ICONS = {
  Scan: "barcode-scan",
  Search: "magnify",
  Map: "map-outline",
  MyProducts: "star-outline",
  Profile: "account-outline",
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useLocale();
  const { colors } = useTheme();

  function selectTab({ name, params }) {
    playSelectionHaptic();
    navigation.navigate(name, params);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const color = index === state.index ? "primary" : "onSurfaceVariant";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[route.name]} size={25} color={color} />
            <AppText variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
              {t(`tabs.${route.name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, height: 56, alignItems: "center", justifyContent: "center", gap: 1 },
});
