import { useNavigation } from "@react-navigation/native";
import { isNotFoundError } from "@/api/httpClient";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SkeletonCard, SkeletonRows } from "@/components/feedback/Skeleton";
import { StackHeader } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { ProductHeaderSkeleton } from "@/components/product/ProductHeader";
import { useLocale } from "@/contexts/LocaleContext";
import { useLiveProduct } from "@/hooks/queries/useProducts";

/** Renders `children(product)` once the product is loaded, and until then the screen for its state. */
export function ProductGate({ productId, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const query = useLiveProduct(productId);
  const isMissing = isProductMissing(query);
  if (query.data && !isMissing) return children(query.data);

  const skeleton = (
    <>
      <ProductHeaderSkeleton />
      <SkeletonCard bodyHeight={110} />
      <SkeletonRows rowCount={3} />
    </>
  );
  return (
    <Screen header={<StackHeader />}>
      <ScreenScroll>
        {isMissing ? (
          <EmptyState
            icon="eye-off-outline"
            {...t(query.error.code === "product_removed" ? "product.removed" : "product.notFound")}
            action={{
              label: t("product.findAnother"),
              onPress: () => navigation.popTo("Tabs", { screen: "Search" }),
            }}
          />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </ScreenScroll>
    </Screen>
  );
}

/** A 400 is the answer to a link whose id is malformed. */
function isProductMissing({ error }) {
  return isNotFoundError(error) || error?.status === 400;
}
