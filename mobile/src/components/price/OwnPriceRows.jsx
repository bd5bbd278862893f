import { Badge } from "@/components/common/Badge";
import { IconCircle } from "@/components/common/Icon";
import { PriceFigure } from "@/components/price/PriceFigure";
import { PriceMenuButton } from "@/components/price/PriceMenuButton";
import { QueuedEntryRow } from "@/components/price/QueuedEntryRow";
import { ProductRow } from "@/components/product/ProductRow";
import { ProductThumbnail } from "@/components/product/ProductThumbnail";
import { useLocale } from "@/contexts/LocaleContext";
import { useOpenProduct } from "@/hooks/useOpenProduct";
import { capitalizeText, joinDetails } from "@/utils/formatting";

export function OwnEntryRow({ entry }) {
  const { t } = useLocale();
  const { product, barcode, store, price } = entry.payload.undoneEntry?.payload ?? entry.payload;
  return (
    <QueuedEntryRow
      entry={entry}
      leading={
        product ? <ProductThumbnail product={product} size={44} /> : <IconCircle name="barcode" />
      }
      title={product?.name ?? barcode ?? price.store.name}
      details={entry.type === "price" ? store.name : t(`outbox.types.${entry.type}`)}
    />
  );
}

export function OwnPriceRow({ report, onOpenMenu }) {
  const { t, formatRelativeDay } = useLocale();
  const openProduct = useOpenProduct();
  const { product, price, status } = report;
  return (
    <ProductRow
      product={product}
      thumbnailSize={44}
      badge={
        status === "flagged" && (
          <Badge label={t("myPrices.underReview")} color="error" background="errorContainer" />
        )
      }
      subtitle={joinDetails(capitalizeText(formatRelativeDay(price.observedOn)), price.store.name)}
      trailing={
        <PriceFigure
          priceCents={price.priceCents}
          caption={price.isPromo ? t("prices.promo") : undefined}
          captionColor="primary"
        />
      }
      action={<PriceMenuButton price={price} name={product.name} onPress={onOpenMenu} />}
      onPress={() => openProduct(product)}
    />
  );
}
