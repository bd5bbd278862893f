import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { StackHeader } from "@/components/layout/Headers";
import { Screen } from "@/components/layout/Screen";
import { ProductRow } from "@/components/product/ProductRow";
import { ProductSearch } from "@/components/search/ProductSearch";
import { useLocale } from "@/contexts/LocaleContext";
import { useListMembership } from "@/hooks/queries/useShoppingList";
import { playSelectionHaptic } from "@/utils/haptics";

function SelectableProductRow({ product }) {
  const { isListed, setListed } = useListMembership(product);

  function toggleListed() {
    playSelectionHaptic();
    setListed(!isListed);
  }

  return (
    <ProductRow
      role="checkbox"
      aria-checked={isListed}
      product={product}
      trailing={
        <Icon name={isListed ? "check-circle" : "plus-circle-outline"} size={26} color="primary" />
      }
      onPress={toggleListed}
    />
  );
}

export function ListSearchScreen({ navigation }) {
  const { t } = useLocale();
  return (
    <Screen
      header={<StackHeader title={t("list.add")} />}
      footer={<Button label={t("common.done")} onPress={navigation.goBack} />}
    >
      <ProductSearch renderProduct={(product) => <SelectableProductRow product={product} />} />
    </Screen>
  );
}
