import { Fragment, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RowGroup } from "@/components/common/Card";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { SearchField } from "@/components/input/SearchField";
import { SectionTitle } from "@/components/layout/Headers";
import { ScreenScroll } from "@/components/layout/Screen";
import { CategoryFilter } from "@/components/search/CategoryFilter";
import { CategoryGrid } from "@/components/search/CategoryGrid";
import { SearchResults } from "@/components/search/SearchResults";
import { SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useRecentProducts } from "@/hooks/queries/useProducts";
import { useDebouncedText } from "@/hooks/useDebouncedText";

/** The search field over recent products and categories, or over the results. */
export function ProductSearch({ renderProduct }) {
  const { t } = useLocale();
  const [typedText, setTypedText] = useState("");
  const [categoryId, setCategoryId] = useState();
  const text = useDebouncedText(typedText);
  const recentProducts = useRecentProducts();

  return (
    <>
      <View style={styles.controls}>
        <SearchField placeholder={t("search.placeholder")} onChangeText={setTypedText} />
        <OfflineBanner />
        {categoryId && <CategoryFilter categoryId={categoryId} onChange={setCategoryId} />}
      </View>
      {text || categoryId ? (
        <SearchResults text={text} categoryId={categoryId} renderProduct={renderProduct} />
      ) : (
        <ScreenScroll keyboardDismissMode="on-drag">
          {recentProducts.length > 0 && (
            <>
              <SectionTitle title={t("search.recent")} />
              <RowGroup>
                {recentProducts.map((product) => (
                  <Fragment key={product.id}>{renderProduct(product)}</Fragment>
                ))}
              </RowGroup>
            </>
          )}
          <SectionTitle title={t("search.categories")} />
          <CategoryGrid onSelect={setCategoryId} />
        </ScreenScroll>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: SPACING.side, paddingTop: 4, paddingBottom: 8 },
});
