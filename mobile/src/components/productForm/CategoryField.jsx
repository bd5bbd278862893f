import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { Icon } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { ChoiceRow } from "@/components/input/ChoiceRow";
import { FieldMessage } from "@/components/input/FormField";
import { Sheet, SheetBody } from "@/components/overlay/Sheet";
import { CategoryGrid } from "@/components/search/CategoryGrid";
import { RADII } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useCategories, useCategoryStyle } from "@/hooks/queries/useCategories";
import { useSheet } from "@/hooks/useSheet";
import { joinDetails } from "@/utils/formatting";

function CategorySheet({ categoryId, onSelect, onClose }) {
  const { t, getCategoryName } = useLocale();
  const { findCategory, listChildren } = useCategories();
  const [rootId, setRootId] = useState();

  function selectCategory(selectedId) {
    onSelect(selectedId);
    onClose();
  }

  if (!rootId) {
    return (
      <Sheet isTall title={t("productForm.category")} onClose={onClose}>
        <SheetBody>
          <CategoryGrid
            onSelect={(id) => (listChildren(id).length > 0 ? setRootId(id) : selectCategory(id))}
          />
        </SheetBody>
      </Sheet>
    );
  }
  return (
    <Sheet
      key={rootId}
      title={getCategoryName(findCategory(rootId))}
      onClose={() => setRootId(undefined)}
    >
      {listChildren(rootId).map((category) => (
        <ChoiceRow
          key={category.id}
          title={getCategoryName(category)}
          isSelected={category.id === categoryId}
          onPress={() => selectCategory(category.id)}
        />
      ))}
      <ChoiceRow
        title={t("productForm.otherSubcategory")}
        isSelected={rootId === categoryId}
        onPress={() => selectCategory(rootId)}
      />
    </Sheet>
  );
}

export function CategoryField({ control, disabled }) {
  const { t, getCategoryName } = useLocale();
  const { colors } = useTheme();
  const { sheet, openSheet } = useSheet();
  const { field, fieldState } = useController({
    control,
    name: "categoryId",
    rules: { required: t("productForm.categoryRequired") },
  });
  const category = useCategories().findCategory(field.value);
  const { icon, color } = useCategoryStyle(field.value);
  const label = t("productForm.category");
  const outlineColor = disabled ? colors.outlineVariant : colors.outline;

  return (
    <View>
      <Touchable
        aria-label={joinDetails(label, category && getCategoryName(category))}
        disabled={disabled}
        onPress={() =>
          openSheet(CategorySheet, { categoryId: field.value, onSelect: field.onChange })
        }
        style={[
          styles.field,
          fieldState.invalid
            ? { borderColor: colors.error, borderWidth: 2 }
            : { borderColor: outlineColor },
        ]}
      >
        {category && <Icon name={icon} color={color} />}
        <AppText
          color={category && !disabled ? "onSurface" : "onSurfaceVariant"}
          style={styles.value}
        >
          {category ? getCategoryName(category) : label}
        </AppText>
        {!disabled && <Icon name="chevron-down" />}
      </Touchable>
      <FieldMessage error={fieldState.error?.message} />
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginTop: 6,
    paddingHorizontal: 15,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  value: { flex: 1, fontSize: 16 },
});
