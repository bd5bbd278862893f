import { PageTitle } from "@/components/layout/Headers";
import { Screen } from "@/components/layout/Screen";
import { ProductRow } from "@/components/product/ProductRow";
import { ProductSearch } from "@/components/search/ProductSearch";
import { useLocale } from "@/contexts/LocaleContext";
import { useOpenProduct } from "@/hooks/useOpenProduct";

export function SearchScreen() {
  const { t } = useLocale();
  const openProduct = useOpenProduct();
  return (
    <Screen header={<PageTitle title={t("tabs.Search")} />}>
      <ProductSearch
        renderProduct={(product) => (
          <ProductRow product={product} onPress={() => openProduct(product)} />
        )}
      />
    </Screen>
  );
}
