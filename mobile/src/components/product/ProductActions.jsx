import { useNavigation } from "@react-navigation/native";
import { IconButton } from "@/components/common/IconButton";
import { useLocale } from "@/contexts/LocaleContext";
import { useFavourites } from "@/hooks/queries/useMyProducts";
import { useListMembership } from "@/hooks/queries/useShoppingList";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { playSelectionHaptic } from "@/utils/haptics";

/** The header buttons of Product detail. */
export function ProductActions({ product, onOpenMenu }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { showSnackbar, showUndo } = useFeedback();
  const favourites = useFavourites();
  const { isListed, setListed } = useListMembership(product);
  const isFavourite = favourites.items.some(({ id }) => id === product.id);

  function toggleFavourite() {
    playSelectionHaptic();
    favourites.queueChange({ product, isRemoved: isFavourite });
  }

  function toggleListed() {
    setListed(!isListed);
    if (isListed) return showUndo(t("list.removed"), { product, onUndo: () => setListed(true) });
    showSnackbar(t("list.added"), {
      product,
      action: { label: t("common.view"), onPress: () => navigation.navigate("ShoppingList") },
    });
  }

  return (
    <>
      <IconButton
        icon={isListed ? "playlist-check" : "playlist-plus"}
        color={isListed ? "primary" : undefined}
        label={t(isListed ? "list.remove" : "list.add")}
        onPress={() => requireSignIn("list", toggleListed)}
      />
      <IconButton
        icon={isFavourite ? "star" : "star-outline"}
        size={26}
        color={isFavourite ? "primary" : undefined}
        label={t(isFavourite ? "product.unstar" : "product.star")}
        onPress={() => requireSignIn("favourites", toggleFavourite)}
      />
      <IconButton icon="dots-vertical" label={t("product.menu")} onPress={onOpenMenu} />
    </>
  );
}
