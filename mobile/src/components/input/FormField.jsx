import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { TextInput, useTheme } from "react-native-paper";
import { SecondaryText } from "@/components/common/AppText";
import { RADII } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/useIsLargeText";

/** Always takes one line, so that an error does not move the form. */
export function FieldMessage({ error, hint }) {
  return (
    <SecondaryText
      role={error ? "alert" : undefined}
      aria-live="polite"
      color={error ? "error" : "onSurfaceVariant"}
      style={styles.message}
    >
      {error ?? hint}
    </SecondaryText>
  );
}

/** An outlined text input that is bound to the field `name` of a react-hook-form `control`. */
export function FormField({ control, name, rules, label, hint, isInSheet, style, ...inputProps }) {
  const { colors } = useTheme();
  // Paper clips its floating label when the text is enlarged.
  const isLabelAbove = useIsLargeText();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <View style={style}>
      {isLabelAbove && <SecondaryText style={styles.label}>{label}</SecondaryText>}
      <TextInput
        ref={ref}
        mode="outlined"
        label={isLabelAbove ? undefined : label}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.invalid}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...(isInSheet && { render: (props) => <BottomSheetTextInput {...props} /> })}
        {...inputProps}
      />
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADII.control },
  label: { paddingHorizontal: 4, paddingVertical: 4 },
  message: { minHeight: 24, paddingHorizontal: 4, paddingTop: 2, paddingBottom: 4 },
});
