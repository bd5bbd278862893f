import { SecondaryText } from "@/components/common/AppText";
import { Row } from "@/components/common/Row";
import { PriceFigure } from "@/components/price/PriceFigure";
import { ProductThumbnail } from "@/components/product/ProductThumbnail";
import { useLocale } from "@/contexts/LocaleContext";
import { joinDetails } from "@/utils/formatting";

function LowestPrice({ product }) {
  const { t, formatUnitPrice } = useLocale();
  const { lowestPriceCents } = product;
  if (lowestPriceCents === null) return <SecondaryText>{t("product.noPrice")}</SecondaryText>;
  return (
    <PriceFigure
      prefix={t("product.from")}
      priceCents={lowestPriceCents}
      caption={formatUnitPrice(lowestPriceCents, product)}
    />
  );
}

export function ProductRow({ product, thumbnailSize, ...rowProps }) {
  const { formatSize } = useLocale();
  return (
    <Row
      leading={<ProductThumbnail product={product} size={thumbnailSize} />}
      title={product.name}
      subtitle={joinDetails(product.brand, formatSize(product))}
      trailing={<LowestPrice product={product} />}
      {...rowProps}
    />
  );
}
