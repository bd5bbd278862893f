import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";

/** Returns a function that opens the Map tab for a `productId`, a `focusStore` or both. */
export function useShowOnMap() {
  const navigation = useNavigation();
  // A new visit id makes the map start again, even at a store that it has shown before.
  return (params) =>
    navigation.popTo("Tabs", { screen: "Map", params: { ...params, visitId: randomUUID() } });
}
