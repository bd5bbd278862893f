import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { WHITE } from "@/constants/colors";
import { RADII } from "@/constants/layout";
import { getChainColor, getChainInitials } from "@/utils/stores";

export function ChainAvatar({ store, size = 40 }) {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getChainColor(store.chain) },
      ]}
    >
      <AppText variant={size < 36 ? "chip" : "rowTitle"} color={WHITE} allowFontScaling={false}>
        {getChainInitials(store.chain)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: RADII.thumbnail },
});
