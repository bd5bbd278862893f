import { TEXT_LIMITS } from "@cartellino/domain/limits";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "react-native-paper";
import { Icon } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { RADII } from "@/constants/layout";
import { FONTS } from "@/constants/typography";
import { useLocale } from "@/contexts/LocaleContext";

/** It keeps its own text, because a value from outside a sheet's portal would arrive a frame late. */
export function SearchField({ placeholder, onChangeText, InputComponent = TextInput }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const [text, setText] = useState("");

  function changeText(newText) {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" />
      <InputComponent
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        value={text}
        onChangeText={changeText}
        maxLength={TEXT_LIMITS.searchText.maxLength}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface }]}
      />
      {text !== "" && (
        <IconButton
          icon="close-circle"
          size={20}
          color="onSurfaceVariant"
          label={t("common.clear")}
          onPress={() => changeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 14,
    borderRadius: RADII.control,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, fontFamily: FONTS.regular, fontSize: 16 },
});
