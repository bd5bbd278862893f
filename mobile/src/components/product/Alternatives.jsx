import { RowGroup } from "@/components/common/Card";
import { SectionTitle } from "@/components/layout/Headers";
import { PriceFigure } from "@/components/price/PriceFigure";
import { ProductRow } from "@/components/product/ProductRow";
import { useLocale } from "@/contexts/LocaleContext";
import { useAlternatives } from "@/hooks/queries/usePrices";
import { useOpenProduct } from "@/hooks/useOpenProduct";
import { joinDetails } from "@/utils/formatting";

export function Alternatives({ productId }) {
  const { t, formatSize, formatUnitPrice } = useLocale();
  const openProduct = useOpenProduct();
  const alternatives = useAlternatives(productId).data ?? [];
  if (alternatives.length === 0) return null;

  return (
    <>
      <SectionTitle title={t("product.alternatives")} />
      <RowGroup>
        {alternatives.map(({ product, price }) => (
          <ProductRow
            key={product.id}
            product={product}
            subtitle={`${joinDetails(product.brand, formatSize(product))}\n${price.store.name}`}
            trailing={
              <PriceFigure
                priceCents={price.priceCents}
                caption={formatUnitPrice(price.priceCents, product)}
                captionColor="priceLow"
              />
            }
            onPress={() => openProduct(product)}
          />
        ))}
      </RowGroup>
    </>
  );
}
