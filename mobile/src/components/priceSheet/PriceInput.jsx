import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { TOUCH_TARGET } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import { useLocale } from "@/contexts/LocaleContext";

const MAX_LENGTH = 14;

/** The large amount field. It keeps its own text: a value from outside the sheet arrives a frame late. */
export function PriceInput({ initialText, onChangeText, onSubmit, isCompact }) {
  const { t, formatPrice } = useLocale();
  const { colors } = useTheme();
  const [text, setText] = useState(initialText);
  const zeroPrice = formatPrice(0);
  const placeholder = zeroPrice.replace("€", "").trim();
  const fontStyle = [styles.font, isCompact && styles.compactFont];

  function changeText(newText) {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <View style={[styles.row, !zeroPrice.startsWith("€") && styles.reversed]}>
      <AppText
        aria-hidden
        allowFontScaling={false}
        color={text ? "onSurface" : "outline"}
        style={fontStyle}
      >
        €
      </AppText>
      <View style={styles.field}>
        {/* This invisible copy gives the input the width of its text. */}
        <AppText
          aria-hidden
          allowFontScaling={false}
          numberOfLines={1}
          style={[fontStyle, styles.sizer]}
        >
          {text || placeholder}
        </AppText>
        <BottomSheetTextInput
          autoFocus
          aria-label={t("priceSheet.price")}
          inputMode="decimal"
          allowFontScaling={false}
          maxLength={MAX_LENGTH}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={onSubmit}
          placeholder={placeholder}
          placeholderTextColor={colors.outline}
          selectionColor={colors.primary}
          style={[StyleSheet.absoluteFill, fontStyle, styles.input, { color: colors.onSurface }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 2 },
  reversed: { flexDirection: "row-reverse" },
  field: { flexShrink: 1, minWidth: TOUCH_TARGET },
  font: { fontFamily: FONTS.bold, fontSize: 52, lineHeight: 64 },
  compactFont: { fontSize: 38, lineHeight: 46 },
  sizer: { opacity: 0, paddingRight: 8 },
  input: { width: "100%", padding: 0, includeFontPadding: false },
});
