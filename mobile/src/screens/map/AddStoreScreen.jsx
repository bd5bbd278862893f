import { TEXT_LIMITS } from "@cartellino/domain/limits";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/feedback/Notice";
import { FormField } from "@/components/input/FormField";
import { StackHeader } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { ChainSuggestions } from "@/components/store/ChainSuggestions";
import { PinField } from "@/components/store/PinField";
import { useLocale } from "@/contexts/LocaleContext";
import { useCreateStore } from "@/hooks/queries/useStores";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useRememberStore } from "@/hooks/state/useHistory";
import { useLocation } from "@/hooks/state/useLocation";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useErrorScroll } from "@/hooks/useErrorScroll";
import { useShowOnMap } from "@/hooks/useShowOnMap";
import { buildLengthRules } from "@/utils/formRules";
import { getStreet } from "@/utils/stores";

/** With `shouldSelect` the store becomes the current one; otherwise the map shows it. */
export function AddStoreScreen({ route, navigation }) {
  const { t, describeError, formatDistance } = useLocale();
  const { requestConfirmation } = useFeedback();
  const showOnMap = useShowOnMap();
  const rememberStore = useRememberStore();
  const { shouldSelect, mapCenter } = route.params;
  const [id] = useState(() => randomUUID());
  const [openingPosition] = useState(useLocation().position);
  const pin = route.params.pin ?? (shouldSelect ? openingPosition : undefined);
  const { control, handleSubmit, setValue, getValues, formState } = useForm({
    defaultValues: { chain: "", name: "", addressText: "" },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const creation = useCreateStore();
  const { scrollRef, scrollToError } = useErrorScroll();

  function finishForm(store) {
    markSaved();
    if (!shouldSelect) return showOnMap({ focusStore: store });
    rememberStore(store);
    navigation.goBack();
  }

  async function resolveDuplicate(error, input) {
    if (error.code !== "duplicate_store") return;
    const {
      candidates: [existing],
      canConfirmDistinct,
    } = error.body;
    const shouldUseExisting = await requestConfirmation({
      icon: "store-alert-outline",
      title: t("addStore.duplicate.title"),
      message: t("addStore.duplicate.message", {
        store: [existing.name, getStreet(existing)].filter(Boolean).join(", "),
        distance: formatDistance(existing.distanceMeters),
      }),
      confirmLabel: t("addStore.duplicate.useExisting"),
      cancelLabel: canConfirmDistinct ? t("addStore.duplicate.isDistinct") : undefined,
    });
    if (shouldUseExisting) {
      finishForm(existing);
    } else if (shouldUseExisting === false && canConfirmDistinct) {
      saveStore({ ...input, isDistinctStore: true });
    }
  }

  function saveStore(values) {
    if (!pin) return scrollToError(0);
    creation.mutate(
      { ...values, ...pin, id },
      { onSuccess: finishForm, onError: resolveDuplicate },
    );
  }

  function selectChain(chain) {
    const options = { shouldDirty: true, shouldValidate: true };
    if (["", getValues("chain")].includes(getValues("name"))) setValue("name", chain, options);
    setValue("chain", chain, options);
  }

  const { error, variables } = creation;
  const isErrorShown = error && error.code !== "duplicate_store" && variables.lat === pin.lat;
  const footer = (
    <>
      {isErrorShown && <Notice tone="error" message={describeError(error)} />}
      <Button
        label={t("addStore.save")}
        isBusy={creation.isPending}
        onPress={handleSubmit(saveStore)}
      />
    </>
  );
  return (
    <Screen
      background="surface"
      header={<StackHeader title={t("addStore.title")} />}
      footer={footer}
    >
      <ScreenScroll ref={scrollRef}>
        <View>
          <PinField
            position={pin}
            error={formState.isSubmitted && !pin ? t("addStore.pinRequired") : undefined}
            onPress={() => navigation.navigate("StorePin", { initialPosition: pin ?? mapCenter })}
          />
          <ChainSuggestions control={control} onSelect={selectChain} />
        </View>
        <View>
          <FormField
            control={control}
            name="chain"
            rules={buildLengthRules(t, TEXT_LIMITS.chain)}
            label={t("addStore.chain")}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <FormField
            control={control}
            name="name"
            rules={buildLengthRules(t, TEXT_LIMITS.storeName)}
            label={t("addStore.name")}
            autoCapitalize="words"
          />
          <FormField
            control={control}
            name="addressText"
            rules={buildLengthRules(t, TEXT_LIMITS.addressText)}
            label={t("addStore.address")}
            hint={t("addStore.addressHint")}
            autoCapitalize="words"
          />
        </View>
      </ScreenScroll>
    </Screen>
  );
}
