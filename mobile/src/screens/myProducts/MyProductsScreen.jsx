import { useState } from "react";
import { Button } from "@/components/common/Button";
import { SwipeRow } from "@/components/common/SwipeRow";
import { EmptyState } from "@/components/feedback/EmptyState";
import { GuestState } from "@/components/feedback/GuestState";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SkeletonRows } from "@/components/feedback/Skeleton";
import { UnsentNotice } from "@/components/feedback/UnsentNotice";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { CardList } from "@/components/layout/CardList";
import { PageTitle } from "@/components/layout/Headers";
import { Screen } from "@/components/layout/Screen";
import { ProductRow } from "@/components/product/ProductRow";
import { ShoppingListCard } from "@/components/shoppingList/ShoppingListCard";
import { useLocale } from "@/contexts/LocaleContext";
import { useFavourites, usePersonalProducts } from "@/hooks/queries/useMyProducts";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useIsSignedIn } from "@/hooks/state/useSession";
import { useOpenProduct } from "@/hooks/useOpenProduct";

export function MyProductsScreen({ navigation }) {
  const { t } = useLocale();
  const { showUndo } = useFeedback();
  const openProduct = useOpenProduct();
  const isSignedIn = useIsSignedIn();
  const [segment, setSegment] = useState("favourites");
  const lists = { favourites: useFavourites(), personal: usePersonalProducts() };
  const { query, items, queueChange } = lists[segment];
  const isPersonal = segment === "personal";

  const addAction = {
    icon: "plus",
    label: t("myProducts.addPersonal"),
    onPress: () => navigation.navigate("ProductForm", { draft: { visibility: "personal" } }),
  };
  const findAction = { label: t("myProducts.find"), onPress: () => navigation.navigate("Search") };

  function removeProduct(product) {
    queueChange({ product, isRemoved: true });
    showUndo(t(`myProducts.${segment}.removed`), {
      product,
      onUndo: () => queueChange({ product, isRemoved: false }),
    });
  }

  function renderEmptyList() {
    const icon = isPersonal ? "lock-plus-outline" : "star-plus-outline";
    if (!isSignedIn) return <GuestState icon={icon} reason={segment} />;
    if (!query.data) {
      return <QueryFallback query={query} skeleton={<SkeletonRows pictureSize={52} />} />;
    }
    return (
      <EmptyState
        icon={icon}
        {...t(`myProducts.${segment}.empty`)}
        action={isPersonal ? addAction : findAction}
      />
    );
  }

  const header = (
    <>
      <OfflineBanner />
      <UnsentNotice />
      <ShoppingListCard />
      <SegmentedControl
        label={t("myProducts.title")}
        options={Object.keys(lists).map((value) => ({
          value,
          label: t(`myProducts.${value}.title`),
        }))}
        value={segment}
        onChange={setSegment}
      />
    </>
  );
  return (
    <Screen header={<PageTitle title={t("myProducts.title")} />}>
      <CardList
        header={header}
        items={items}
        renderRow={(product) => (
          <SwipeRow key={product.id} onRemove={() => removeProduct(product)}>
            {(accessibilityProps) => (
              <ProductRow
                {...accessibilityProps}
                product={product}
                onPress={() => openProduct(product)}
              />
            )}
          </SwipeRow>
        )}
        empty={renderEmptyList()}
        footer={isPersonal && items.length > 0 && <Button variant="tonal" {...addAction} />}
      />
    </Screen>
  );
}
