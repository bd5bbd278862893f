import { useIsFocused } from "@react-navigation/native";
import { IconButton } from "@/components/common/IconButton";
import { Chip, ChipScroll } from "@/components/input/Chip";
import { useLocale } from "@/contexts/LocaleContext";
import { useCategories } from "@/hooks/queries/useCategories";
import { useBackButton } from "@/hooks/useBackButton";

/** The chips of the selected top-level category: leave it, all of it, or one subcategory. */
export function CategoryFilter({ categoryId, onChange }) {
  const { t, getCategoryName } = useLocale();
  const { getRootId, findCategory, listChildren } = useCategories();
  const root = findCategory(getRootId(categoryId));
  useBackButton(() => onChange(undefined), useIsFocused());
  return (
    <ChipScroll>
      <IconButton
        icon="arrow-left"
        size={22}
        label={t("search.allCategories")}
        onPress={() => onChange(undefined)}
      />
      {root &&
        [root, ...listChildren(root.id)].map((category) => (
          <Chip
            key={category.id}
            role="radio"
            label={getCategoryName(category)}
            isSelected={category.id === categoryId}
            onPress={() => onChange(category.id)}
          />
        ))}
    </ChipScroll>
  );
}
