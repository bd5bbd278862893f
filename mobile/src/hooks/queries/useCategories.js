import { useTheme } from "react-native-paper";
import { fetchCategories } from "@/api/categories";
import { CATEGORY_STYLES } from "@/constants/categories";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { useApiQuery } from "@/hooks/queries/useApiQuery";

const STALE_TIME_MS = 24 * 60 * 60 * 1000;

export function useCategories() {
  const query = useApiQuery(queryKeys.categories, fetchCategories, { staleTime: STALE_TIME_MS });
  const categories = query.data ?? [];
  const findCategory = (categoryId) => categories.find(({ id }) => id === categoryId);
  return {
    query,
    findCategory,
    getRootId: (categoryId) => findCategory(categoryId)?.parentId ?? categoryId,
    listChildren: (categoryId) => categories.filter(({ parentId }) => parentId === categoryId),
  };
}

export function useCategoryStyle(categoryId) {
  const { dark } = useTheme();
  const style = CATEGORY_STYLES[useCategories().getRootId(categoryId)] ?? CATEGORY_STYLES.other;
  const color = dark ? style.dark : style.light;
  return { icon: style.icon, color, tint: `${color}20` };
}
