import { UNITS } from "@cartellino/domain/quantity";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { FieldMessage, FormField } from "@/components/input/FormField";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { useLocale } from "@/contexts/LocaleContext";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { parseFormQuantity, parseItemCount } from "@/utils/productFormValues";

/** The size as "items × quantity" and its unit, such as 6 × 1,5 l. */
export function SizeFields({ control, disabled }) {
  const { t, formatSize } = useLocale();
  const values = useWatch({ control });
  const unit = useController({
    control,
    name: "unit",
    rules: { required: t("productForm.unitRequired") },
  });
  const { netQuantity } = parseFormQuantity(values);
  const total =
    netQuantity && values.unit
      ? t("productForm.total", { size: formatSize({ netQuantity, unit: values.unit }) })
      : undefined;

  function validateQuantity(_text, formValues) {
    const { error } = parseFormQuantity(formValues);
    return !error || t(`form.quantity.${error}`);
  }

  return (
    <View>
      <View style={styles.amounts}>
        <FormField
          control={control}
          name="itemCount"
          rules={{ validate: (text) => Boolean(parseItemCount(text)) || t("form.itemCount") }}
          label={t("productForm.itemCount")}
          inputMode="numeric"
          selectTextOnFocus
          disabled={disabled}
          style={styles.itemCount}
        />
        <View style={{ paddingTop: useIsLargeText() ? 52 : 22 }}>
          <Icon name="close" size={18} />
        </View>
        <FormField
          control={control}
          name="quantity"
          rules={{ validate: validateQuantity }}
          label={t("productForm.quantity")}
          inputMode="decimal"
          disabled={disabled}
          style={styles.quantity}
        />
      </View>
      <SegmentedControl
        label={t("productForm.unit")}
        options={UNITS.map((value) => ({
          value,
          label: value === "pcs" ? t("units.piecesLabel") : value,
        }))}
        value={unit.field.value}
        onChange={unit.field.onChange}
        disabled={disabled}
      />
      <FieldMessage
        error={unit.fieldState.error?.message}
        hint={total ?? t("productForm.multipackHint")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: "row", gap: 6 },
  itemCount: { flex: 2 },
  quantity: { flex: 3 },
});
