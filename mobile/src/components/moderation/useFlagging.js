import { useNavigation } from "@react-navigation/native";
import { FlagSheet } from "@/components/moderation/FlagSheet";
import { PriceMenu } from "@/components/price/PriceMenu";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";

/** Opens the flag sheet and the menu of a price, with the `openSheet` of the calling screen. */
export function useFlagging(openSheet) {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  function correctPrice({ productId, store }) {
    navigation.navigate("ProductDetail", { productId, priceEntry: "manual", store }, { pop: true });
  }

  function flagTarget(targetType, target) {
    requireSignIn("flag", () =>
      openSheet(FlagSheet, { targetType, target, onCorrectPrice: correctPrice }),
    );
  }

  return {
    flagTarget,
    openPriceMenu: (price, props) => openSheet(PriceMenu, { ...props, price, onFlag: flagTarget }),
  };
}
