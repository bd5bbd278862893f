import { isNotFoundError } from "@/api/httpClient";
import { Card } from "@/components/common/Card";
import { IconCircle } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Row } from "@/components/common/Row";
import { Notice } from "@/components/feedback/Notice";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { ProductRow } from "@/components/product/ProductRow";
import { useLocale } from "@/contexts/LocaleContext";
import { useIsOnline } from "@/hooks/state/useIsOnline";
import { useOpenProduct } from "@/hooks/useOpenProduct";

/** Says what the map shows: a product's prices or all stores, and how many are in view. */
export function MapHeader({ productQuery, markersQuery, onClearProduct }) {
  const { t, describeError } = useLocale();
  const openProduct = useOpenProduct();
  const isOnline = useIsOnline();
  const product = isNotFoundError(productQuery.error) ? undefined : productQuery.data;
  const { data, error, isLoading } = markersQuery;
  const subtitle = data
    ? t("map.storeCount", { count: data.storeCount })
    : t(isLoading && isOnline ? "common.loading" : "map.unavailable");
  const clearButton = productQuery.isEnabled && (
    <IconButton
      icon="close"
      color="onSurfaceVariant"
      label={t("map.clearProduct")}
      onPress={onClearProduct}
    />
  );

  return (
    <>
      <Card isFloating>
        {product ? (
          <ProductRow
            product={product}
            thumbnailSize={40}
            titleLines={1}
            subtitle={data?.storeCount === 0 ? t("map.noPricesHere") : subtitle}
            trailing={null}
            action={clearButton}
            onPress={() => openProduct(product)}
          />
        ) : (
          <Row
            leading={<IconCircle name="storefront-outline" size={40} />}
            title={t("map.allStores")}
            subtitle={subtitle}
            action={clearButton}
          />
        )}
      </Card>
      <OfflineBanner />
      {error && isOnline && (
        <Notice
          tone="error"
          message={describeError(error)}
          action={
            isNotFoundError(error)
              ? undefined
              : { label: t("common.retry"), onPress: markersQuery.refetch }
          }
        />
      )}
    </>
  );
}
