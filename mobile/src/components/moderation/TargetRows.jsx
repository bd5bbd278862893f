import { PriceByline } from "@/components/price/PriceByline";
import { PriceFigure } from "@/components/price/PriceFigure";
import { ProductRow } from "@/components/product/ProductRow";
import { StoreRow } from "@/components/store/StoreRow";
import { useLocale } from "@/contexts/LocaleContext";
import { joinDetails } from "@/utils/formatting";

/** The flagged item. A price shows its product, its store and the product's median. */
export function TargetRows({ item }) {
  const { t, formatPrice, formatSize } = useLocale();
  const { product, price, store, medianCents } = item;
  if (store) return <StoreRow store={store} />;
  return (
    <>
      <ProductRow
        product={product}
        thumbnailSize={40}
        subtitle={joinDetails(product.brand, formatSize(product), !price && product.barcode)}
        trailing={null}
      />
      {price && (
        <StoreRow
          store={price.store}
          isPromo={price.isPromo}
          subtitle={<PriceByline price={price} />}
          trailing={
            <PriceFigure
              priceCents={price.priceCents}
              caption={
                medianCents
                  ? t("moderation.median", { price: formatPrice(medianCents) })
                  : t("moderation.noMedian")
              }
            />
          }
        />
      )}
    </>
  );
}
