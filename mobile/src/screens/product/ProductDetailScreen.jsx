import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { DataCredit } from "@/components/common/DataCredit";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { StackHeader } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { useFlagging } from "@/components/moderation/useFlagging";
import { ActionSheet } from "@/components/overlay/ActionSheet";
import { RecentPrices } from "@/components/price/RecentPrices";
import { ScopeSheet } from "@/components/price/ScopeSheet";
import { VerdictCard } from "@/components/price/VerdictCard";
import { PriceSheet } from "@/components/priceSheet/PriceSheet";
import { Alternatives } from "@/components/product/Alternatives";
import { FailedPhotoNotice } from "@/components/product/FailedPhotoNotice";
import { ProductActions } from "@/components/product/ProductActions";
import { ProductGate } from "@/components/product/ProductGate";
import { ProductHeader } from "@/components/product/ProductHeader";
import { useLocale } from "@/contexts/LocaleContext";
import { useRecordProductView } from "@/hooks/state/useHistory";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { useSheet } from "@/hooks/useSheet";
import { useShowOnMap } from "@/hooks/useShowOnMap";

/** The price sheet is open, at `store` if one is given, while `priceEntry` is "scan" or "manual". */
function ProductDetail({ product, priceEntry, store }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { sheet, openSheet } = useSheet();
  const { flagTarget, openPriceMenu } = useFlagging(openSheet);
  const showOnMap = useShowOnMap();
  const productId = product.id;
  useRecordProductView(productId);

  const openPriceSheet = () => navigation.setParams({ priceEntry: "manual" });

  const menuActions = [
    {
      icon: "pencil-outline",
      label: t("productForm.editTitle"),
      onPress: () =>
        requireSignIn("contribute", () => navigation.navigate("ProductForm", { productId })),
    },
    product.visibility === "public" && {
      icon: "flag-outline",
      label: t("flag.title.product"),
      onPress: () => flagTarget("product", product),
    },
  ];
  const header = (
    <StackHeader>
      <ProductActions
        product={product}
        onOpenMenu={() => openSheet(ActionSheet, { title: product.name, actions: menuActions })}
      />
    </StackHeader>
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="plus"
          label={t("priceSheet.title")}
          onPress={() => requireSignIn("price", openPriceSheet)}
        />
      }
    >
      <ScreenScroll>
        <ProductHeader product={product} />
        <OfflineBanner />
        <FailedPhotoNotice product={product} />
        <VerdictCard product={product} onChangeScope={() => openSheet(ScopeSheet)} />
        <ButtonRow>
          <Button
            variant="tonal"
            icon="chart-line"
            label={t("report.title")}
            onPress={() => navigation.navigate("PriceReport", { productId })}
          />
          <Button
            variant="tonal"
            icon="map-marker-outline"
            label={t("product.showOnMap")}
            onPress={() => showOnMap({ productId })}
          />
        </ButtonRow>
        <RecentPrices product={product} onOpenMenu={openPriceMenu} />
        <Alternatives productId={productId} />
        <View>
          {product.isImported && <DataCredit source="products" />}
          <DataCredit source="stores" />
        </View>
      </ScreenScroll>
      {priceEntry && (
        <PriceSheet
          product={product}
          initialStore={store}
          isFromScan={priceEntry === "scan"}
          onScanNext={() => navigation.popTo("Tabs", { screen: "Scan" })}
          onClose={() => navigation.setParams({ priceEntry: undefined, store: undefined })}
        />
      )}
      {sheet}
    </Screen>
  );
}

export function ProductDetailScreen({ route }) {
  const { productId, priceEntry, store } = route.params;
  return (
    <ProductGate productId={productId}>
      {(product) => (
        <ProductDetail key={product.id} product={product} priceEntry={priceEntry} store={store} />
      )}
    </ProductGate>
  );
}
