import { useNavigation } from "@react-navigation/native";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { useLocale } from "@/contexts/LocaleContext";
import { useFindNearestPrice, usePriceSummaries } from "@/hooks/queries/usePrices";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";

/** For a region without markers: leads to the nearest price of the product, or to Add store. */
export function EmptyAreaCard({ productId, center, onFound, onAddStore }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const findNearest = useFindNearestPrice(productId);
  const { national } = usePriceSummaries(productId);
  if (productId && !national) return null;

  function getContent() {
    if (!productId) {
      return { title: t("map.noStores"), label: t("addStore.title"), onPress: onAddStore };
    }
    if (national?.storeCount === 0) {
      const addPrice = () =>
        navigation.navigate("ProductDetail", { productId, priceEntry: "manual" });
      return {
        title: t("map.noPrices"),
        label: t("priceSheet.title"),
        onPress: () => requireSignIn("price", addPrice),
      };
    }
    const showNearest = () =>
      findNearest.mutate(center, { onSuccess: (price) => price && onFound(price.store) });
    return { title: t("map.pricesElsewhere"), label: t("map.showNearest"), onPress: showNearest };
  }

  const { title, ...button } = getContent();
  return (
    <Card isFloating isPadded>
      <AppText variant="section" align="center">
        {title}
      </AppText>
      <Button {...button} isBusy={findNearest.isPending} />
    </Card>
  );
}
