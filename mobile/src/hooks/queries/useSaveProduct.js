import { useMutation } from "@tanstack/react-query";
import { uploadPhoto } from "@/api/media";
import { createProduct, updateProduct } from "@/api/products";
import { useServices } from "@/contexts/ServicesContext";
import { queryKeys } from "@/hooks/queries/queryKeys";
import { useFeedback } from "@/hooks/state/useFeedback";

function useProductCacheUpdate() {
  const { queryClient, historyStore } = useServices();
  return function applySavedProduct({ product, failedPhoto }) {
    historyStore.setState(({ failedPhotosByProductId }) => ({
      failedPhotosByProductId: { ...failedPhotosByProductId, [product.id]: failedPhoto },
    }));
    queryClient.setQueryData(queryKeys.productDetail(product.id), product);
    for (const queryKey of [queryKeys.product(product.id), queryKeys.account, queryKeys.searches]) {
      queryClient.invalidateQueries({ queryKey });
    }
  };
}

/** Creates or updates a product. If its `photo` fails to upload, it is kept for a retry. */
export function useSaveProduct() {
  const { httpClient } = useServices();
  return useMutation({
    async mutationFn({ input, photo, isNew }) {
      const photoKey = photo && (await uploadPhoto(httpClient, photo).catch(() => undefined));
      const writeProduct = isNew ? createProduct : updateProduct;
      const product = await writeProduct(httpClient, {
        ...input,
        photoKey: photoKey ?? input.photoKey,
      });
      return { product, failedPhoto: photo && !photoKey ? photo : undefined };
    },
    onSuccess: useProductCacheUpdate(),
  });
}

export function useRetryPhotoUpload() {
  const { httpClient } = useServices();
  return useMutation({
    async mutationFn({ product, photo }) {
      const photoKey = await uploadPhoto(httpClient, photo);
      return { product: await updateProduct(httpClient, { ...product, photoKey }) };
    },
    onSuccess: useProductCacheUpdate(),
    onError: useFeedback().showError,
  });
}
