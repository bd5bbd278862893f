import { isScaleLabel } from "@cartellino/domain/barcode";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { isTransientError } from "@/api/httpClient";
import { fetchProductByBarcode, lookUpBarcode } from "@/api/products";
import { useServices } from "@/contexts/ServicesContext";
import { findCachedProduct } from "@/hooks/queries/productCache";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useOpenProduct } from "@/hooks/useOpenProduct";

/** Returns the route parameters of Add product for a barcode that is not in the catalog. */
async function buildProductFormParams(httpClient, barcode) {
  const reference = await lookUpBarcode(httpClient, barcode).catch((error) => {
    if (error.code !== "product_not_found") throw error;
  });
  if (!reference && isScaleLabel(barcode)) {
    return { draft: { visibility: "personal" }, notice: "scaleLabel" };
  }
  return { draft: reference ?? { barcode }, notice: reference ? "prefilled" : "unknownBarcode" };
}

/**
 * Opens what a barcode stands for: its product with the price sheet, or Add product. When the server
 * cannot be asked and nothing is cached, it calls `onUnresolved`.
 */
export function useBarcodeResolution({ onUnresolved }) {
  const { httpClient, queryClient, networkStore } = useServices();
  const navigation = useNavigation();
  const openProduct = useOpenProduct();
  const { showError } = useFeedback();

  async function resolveBarcode(barcode) {
    const cachedProduct = findCachedProduct(queryClient, barcode);
    // A public product takes precedence over a cached personal one, so the server is asked.
    if (cachedProduct?.visibility === "public" || !networkStore.getState().isOnline) {
      return { product: cachedProduct };
    }
    try {
      const product = await fetchProductByBarcode(httpClient, barcode);
      return product
        ? { product }
        : { formParams: await buildProductFormParams(httpClient, barcode) };
    } catch (error) {
      if (!isTransientError(error)) throw error;
      return { product: cachedProduct };
    }
  }

  const { mutateAsync, isPending } = useMutation({
    mutationFn: resolveBarcode,
    onSuccess({ product, formParams }, barcode) {
      if (!navigation.isFocused()) return;
      if (product) openProduct(product, { priceEntry: "scan" });
      else if (formParams) navigation.navigate("ProductForm", formParams);
      else onUnresolved(barcode);
    },
  });
  return {
    openBarcode: (barcode) => mutateAsync(barcode).catch(showError),
    isResolving: isPending,
  };
}

/** Opens Add product for a queued price whose barcode turned out to be unknown. */
export function useAddProductForEntry() {
  const { httpClient } = useServices();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (entry) => buildProductFormParams(httpClient, entry.payload.barcode),
    onSuccess: (params, entry) =>
      navigation.navigate("ProductForm", { ...params, outboxEntryId: entry.id }),
    onError: useFeedback().showError,
  });
}
