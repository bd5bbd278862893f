import { normalizeText } from "@cartellino/domain/text";
import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { DataCredit } from "@/components/common/DataCredit";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Notice } from "@/components/feedback/Notice";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SearchField } from "@/components/input/SearchField";
import { Sheet, SheetBody } from "@/components/overlay/Sheet";
import { StoreRow } from "@/components/store/StoreRow";
import { useLocale } from "@/contexts/LocaleContext";
import { useKnownStores, useStoreSearch } from "@/hooks/queries/useStores";
import { useRememberStore } from "@/hooks/state/useHistory";
import { useLocation } from "@/hooks/state/useLocation";
import { useDebouncedText } from "@/hooks/useDebouncedText";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { removeDuplicates } from "@/utils/collections";

const NEARBY_ROW_COUNT = 20;

function matchesText(store, text) {
  const storeText = normalizeText(`${store.chain} ${store.name} ${store.addressText}`);
  return normalizeText(text)
    .split(" ")
    .every((word) => storeText.includes(word));
}

function StoreChoices({ text, onSelect }) {
  const { t } = useLocale();
  const known = useKnownStores();
  const searchQuery = useStoreSearch(text);
  const query = text ? searchQuery : known.query;
  // The stores on the phone answer a search until the server does, and offline.
  const stores = text
    ? (searchQuery.data ??
      removeDuplicates([...known.stores, ...known.recentStores]).filter((store) =>
        matchesText(store, text),
      ))
    : removeDuplicates([...known.stores.slice(0, NEARBY_ROW_COUNT), ...known.recentStores]);

  if (stores.length > 0) {
    return (
      <>
        {stores.map((store) => (
          <StoreRow key={store.id} store={store} onPress={() => onSelect(store)} />
        ))}
        <DataCredit source="stores" />
      </>
    );
  }
  if (query.isEnabled && !query.data) return <QueryFallback isCompact query={query} />;
  return (
    <EmptyState
      isCompact
      icon="store-search-outline"
      {...t(query.data ? "storePicker.empty" : "storePicker.prompt")}
    />
  );
}

/** Lets the user pick or add the store that they are in. The choice becomes the remembered store. */
export function StorePickerSheet({ onSelect, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const rememberStore = useRememberStore();
  const { permission, enableLocation } = useLocation({ shouldRequest: true });
  const [text, setText] = useState("");

  function selectStore(store) {
    rememberStore(store);
    onSelect?.(store);
    onClose();
  }

  function addStore() {
    onClose();
    requireSignIn("contribute", () => navigation.navigate("AddStore", { shouldSelect: true }));
  }

  return (
    <Sheet
      isTall
      title={t("storePicker.title")}
      footer={<Button variant="tonal" icon="plus" label={t("addStore.title")} onPress={addStore} />}
      onClose={onClose}
    >
      <SheetBody gap={8}>
        <SearchField
          placeholder={t("storePicker.search")}
          onChangeText={setText}
          InputComponent={BottomSheetTextInput}
        />
        {(permission === "denied" || permission === "blocked") && (
          <Notice
            icon="map-marker-off-outline"
            message={t("storePicker.locationOff")}
            action={{ label: t("area.enable"), onPress: enableLocation }}
          />
        )}
        <View />
      </SheetBody>
      <StoreChoices text={useDebouncedText(text)} onSelect={selectStore} />
    </Sheet>
  );
}
