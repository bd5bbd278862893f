import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card } from "@/components/common/Card";
import { IconCircle } from "@/components/common/Icon";
import { Chevron, Row } from "@/components/common/Row";
import { useLocale } from "@/contexts/LocaleContext";
import { useListComparison, useShoppingList } from "@/hooks/queries/useShoppingList";
import { joinDetails } from "@/utils/formatting";

export function ShoppingListCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { items } = useShoppingList();
  const topStore = useListComparison(items).comparison?.stores[0]?.store;
  const count = items.filter(({ isChecked }) => !isChecked).length;
  return (
    <Card style={styles.card}>
      <Row
        leading={<IconCircle name="cart-outline" size={46} />}
        title={t("list.title")}
        subtitle={joinDetails(
          t("list.summary", { count }),
          topStore && t("list.cheapestAt", { store: topStore.name }),
        )}
        trailing={<Chevron />}
        onPress={() => navigation.navigate("ShoppingList")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 4 } });
