import { useNavigation } from "@react-navigation/native";
import { useServices } from "@/contexts/ServicesContext";
import { queryKeys } from "@/hooks/queries/queryKeys";

/** Returns a function that opens Product detail at once, from a product that is already loaded. */
export function useOpenProduct() {
  const { queryClient } = useServices();
  const navigation = useNavigation();
  return function openProduct(product, { shouldReplace, ...params } = {}) {
    const queryKey = queryKeys.productDetail(product.id);
    queryClient.setQueryData(queryKey, product);
    queryClient.invalidateQueries({ queryKey, refetchType: "none" });
    navigation[shouldReplace ? "replace" : "push"]("ProductDetail", {
      productId: product.id,
      ...params,
    });
  };
}
