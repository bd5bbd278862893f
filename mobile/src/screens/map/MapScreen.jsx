import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { isNotFoundError } from "@/api/httpClient";
import { Card } from "@/components/common/Card";
import { DataCredit } from "@/components/common/DataCredit";
import { EmptyAreaCard } from "@/components/map/EmptyAreaCard";
import { LocateButton, MapButton, MapOverlay } from "@/components/map/MapControls";
import { MapHeader } from "@/components/map/MapHeader";
import { StoreCard } from "@/components/map/StoreCard";
import { buildCanvasMarker, getMarkerStore } from "@/components/map/canvasMarkers";
import { useFlagging } from "@/components/moderation/useFlagging";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { usePriceSummaries } from "@/hooks/queries/usePrices";
import { useLiveProduct } from "@/hooks/queries/useProducts";
import { useMapMarkers } from "@/hooks/queries/useStores";
import { useLocation } from "@/hooks/state/useLocation";
import { useMapRegion } from "@/hooks/useMapRegion";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { useSheet } from "@/hooks/useSheet";
import {
  NEIGHBOURHOOD_SPAN,
  buildRegion,
  fitRegion,
  getRegionBounds,
  getRegionCenter,
} from "@/utils/mapRegions";
import { getPriceLevel } from "@/utils/verdicts";

/** Leaves the map provider's logo, which must stay visible, clear of the cards. */
const LOGO_HEIGHT = 34;

function StoreMap({ productId, focusStore }) {
  const locale = useLocale();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const requireSignIn = useRequireSignIn();
  const { sheet, openSheet } = useSheet();
  const { flagTarget, openPriceMenu } = useFlagging(openSheet);
  const { MapCanvas } = useServices().adapters.map;
  const { position } = useLocation({ shouldRequest: true });
  const summaries = usePriceSummaries(productId);
  // A city has far more stores than prices of one product, so the map of all stores opens closer.
  const spanDegrees = productId ? undefined : NEIGHBOURHOOD_SPAN;
  const { region, canvasProps, moveMap } = useMapRegion(
    focusStore ?? summaries.area?.center,
    spanDegrees,
  );
  const productQuery = useLiveProduct(productId);
  const markersQuery = useMapMarkers(productId, getRegionBounds(region));
  const [selectedStore, setSelectedStore] = useState(focusStore);

  const summary = summaries.query.data;
  const markers = isNotFoundError(markersQuery.error) ? [] : (markersQuery.data?.markers ?? []);
  const price = markers.find(({ id }) => id === selectedStore?.id)?.price;
  const addStore = () =>
    requireSignIn("contribute", () =>
      navigation.navigate("AddStore", { mapCenter: getRegionCenter(region) }),
    );

  function handleMarkerPress(marker) {
    if (marker.bounds) moveMap(fitRegion(marker.bounds));
    else setSelectedStore(getMarkerStore(marker));
  }

  function showStore(store) {
    setSelectedStore(store);
    moveMap(buildRegion(store));
  }

  return (
    <View style={styles.screen}>
      <MapCanvas
        {...canvasProps}
        markers={markers.map((marker) =>
          buildCanvasMarker(marker, {
            locale,
            summary,
            selectedId: selectedStore?.id,
            onPress: handleMarkerPress,
          }),
        )}
        userPosition={position}
        onPress={() => setSelectedStore(undefined)}
      />
      <MapOverlay top={insets.top + 8}>
        <MapHeader
          productQuery={productQuery}
          markersQuery={markersQuery}
          onClearProduct={() => navigation.replaceParams({})}
        />
      </MapOverlay>
      <MapOverlay bottom={LOGO_HEIGHT}>
        {!selectedStore && (
          <MapButton
            icon="store-plus-outline"
            label={locale.t("addStore.title")}
            onPress={addStore}
          />
        )}
        <LocateButton
          onLocate={(userPosition) => moveMap(buildRegion(userPosition, spanDegrees))}
        />
        {selectedStore && (
          <StoreCard
            store={selectedStore}
            price={price}
            level={price && getPriceLevel(price, summary)}
            onFlag={() =>
              price ? openPriceMenu(price, { isOnMap: true }) : flagTarget("store", selectedStore)
            }
          />
        )}
        {!selectedStore && markersQuery.data?.storeCount === 0 && (
          <EmptyAreaCard
            productId={productId}
            center={getRegionCenter(region)}
            onFound={showStore}
            onAddStore={addStore}
          />
        )}
      </MapOverlay>
      <Card style={styles.credit}>
        <DataCredit source="stores" />
      </Card>
      {sheet}
    </View>
  );
}

export function MapScreen({ route }) {
  const { productId, focusStore, visitId } = route.params ?? {};
  // Each visit starts from a new map, so that no pin of the previous product shows.
  return <StoreMap key={`${productId} ${visitId}`} productId={productId} focusStore={focusStore} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  credit: { position: "absolute", right: 6, bottom: 6, paddingHorizontal: 6, opacity: 0.9 },
});
