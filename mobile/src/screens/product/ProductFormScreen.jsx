import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SkeletonCard } from "@/components/feedback/Skeleton";
import { StackHeader } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { useFlagging } from "@/components/moderation/useFlagging";
import { ProductGate } from "@/components/product/ProductGate";
import { ProductForm } from "@/components/productForm/ProductForm";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useEditRights } from "@/hooks/queries/useProducts";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useOpenProduct } from "@/hooks/useOpenProduct";
import { useSheet } from "@/hooks/useSheet";

function NewProductForm({ draft, notice, outboxEntryId, restoredValues }) {
  const { t } = useLocale();
  const { outbox } = useServices();
  const { showError } = useFeedback();
  const openProduct = useOpenProduct();

  function continueToPrice(product) {
    if (outboxEntryId) outbox.retryEntry(outboxEntryId, { product }).catch(showError);
    openProduct(product, { shouldReplace: true, priceEntry: outboxEntryId ? undefined : "manual" });
  }

  return (
    <ProductForm
      title={t("product.add")}
      source={draft}
      notice={notice}
      restoredValues={restoredValues}
      onDone={continueToPrice}
    />
  );
}

function EditProductForm({ product, restoredValues }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openProduct = useOpenProduct();
  const { sheet, openSheet } = useSheet();
  const { flagTarget } = useFlagging(openSheet);
  const rightsQuery = useEditRights(product.id);
  const editableFields = rightsQuery.data?.editableFields;
  const title = t("productForm.editTitle");

  if (!editableFields?.length) {
    const flagAction = {
      label: t("flag.title.product"),
      onPress: () => flagTarget("product", product),
    };
    return (
      <Screen header={<StackHeader title={title} />}>
        <ScreenScroll>
          {editableFields ? (
            <EmptyState icon="lock-outline" {...t("productForm.readOnly")} action={flagAction} />
          ) : (
            <QueryFallback query={rightsQuery} skeleton={<SkeletonCard bodyHeight={320} />} />
          )}
        </ScreenScroll>
        {sheet}
      </Screen>
    );
  }

  const lockNotice = editableFields.includes("name") ? "sizeLocked" : "missingOnly";
  return (
    <ProductForm
      title={title}
      source={product}
      editableFields={editableFields}
      notice={editableFields.includes("barcode") ? undefined : lockNotice}
      restoredValues={restoredValues}
      onDone={(result) =>
        result.id === product.id
          ? navigation.goBack()
          : openProduct(result, { shouldReplace: true })
      }
    />
  );
}

export function ProductFormScreen({ route }) {
  const { productId, restoredValues } = route.params;
  if (!productId) return <NewProductForm {...route.params} />;
  return (
    <ProductGate productId={productId}>
      {(product) => <EditProductForm product={product} restoredValues={restoredValues} />}
    </ProductGate>
  );
}
