import { PRODUCT_FIELDS } from "@cartellino/domain/editRights";
import { TEXT_LIMITS } from "@cartellino/domain/limits";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { Notice } from "@/components/feedback/Notice";
import { FormField } from "@/components/input/FormField";
import { StackHeader } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { CategoryField } from "@/components/productForm/CategoryField";
import { PersonalToggle } from "@/components/productForm/PersonalToggle";
import { PhotoField } from "@/components/productForm/PhotoField";
import { SizeFields } from "@/components/productForm/SizeFields";
import { SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useSaveProduct } from "@/hooks/queries/useSaveProduct";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useErrorScroll } from "@/hooks/useErrorScroll";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { buildBarcodeRules, buildLengthRules } from "@/utils/formRules";
import { buildFormValues, buildProductInput } from "@/utils/productFormValues";

const CHOICE_FIELDS = ["unit", "categoryId"];

/**
 * @param {object} props
 * @param {object} props.source the product to edit, or the draft of a new one
 * @param {(product: object) => void} props.onDone gets the saved product, or the existing one that the
 *   user chose after a barcode conflict
 */
export function ProductForm({
  title,
  source,
  restoredValues,
  editableFields = PRODUCT_FIELDS,
  notice,
  onDone,
}) {
  const { t, language, describeError } = useLocale();
  const requireSignIn = useRequireSignIn();
  const { requestConfirmation } = useFeedback();
  const [id] = useState(() => source.id ?? randomUUID());
  const form = useForm({ defaultValues: restoredValues ?? buildFormValues(source, language) });
  const { control } = form;
  const markSaved = useDiscardGuard(form.formState.isDirty || Boolean(restoredValues));
  const save = useSaveProduct();
  const { scrollRef, scrollToError } = useErrorScroll();
  const [sizeFieldsY, setSizeFieldsY] = useState(0);
  const isLocked = (field) => !editableFields.includes(field);

  function finishForm({ product }) {
    markSaved();
    onDone(product);
  }

  async function handleSaveError(error) {
    if (error.code !== "barcode_taken") return;
    form.setError("barcode", { message: describeError(error) });
    const { product } = error.body;
    const dialog = product && {
      icon: "barcode",
      ...t("productForm.conflict"),
      message: t("productForm.conflict.message", { name: product.name }),
    };
    if (dialog && (await requestConfirmation(dialog))) finishForm({ product });
  }

  function saveValues(values) {
    // A public product is shared, so the server's clock orders its edits and not each user's own.
    const updatedAt = source.visibility === "public" ? undefined : new Date().toISOString();
    const input = { ...buildProductInput(values), id, updatedAt };
    save.mutate(
      { input, photo: values.photo, isNew: !source.id },
      { onSuccess: finishForm, onError: handleSaveError },
    );
  }

  const submitForm = form.handleSubmit(
    (values) => requireSignIn("contribute", () => saveValues(values)),
    (errors) => {
      if (Object.keys(errors).every((name) => CHOICE_FIELDS.includes(name))) {
        scrollToError(sizeFieldsY);
      }
    },
  );
  const footer = (
    <>
      {save.error && save.error.code !== "barcode_taken" && (
        <Notice tone="error" message={describeError(save.error)} />
      )}
      <Button label={t("productForm.save")} isBusy={save.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen background="surface" header={<StackHeader title={title} />} footer={footer}>
      <ScreenScroll ref={scrollRef}>
        {notice && <Notice message={t(`productForm.notices.${notice}`)} />}
        <PhotoField form={form} disabled={isLocked("photoKey")} />
        <View>
          <FormField
            control={control}
            name="name"
            rules={buildLengthRules(t, TEXT_LIMITS.productName)}
            label={t("productForm.name")}
            disabled={isLocked("name")}
          />
          <FormField
            control={control}
            name="brand"
            rules={buildLengthRules(t, TEXT_LIMITS.brand)}
            label={t("productForm.brand")}
            autoCapitalize="words"
            disabled={isLocked("brand")}
          />
        </View>
        <View
          onLayout={({ nativeEvent }) => setSizeFieldsY(nativeEvent.layout.y)}
          style={styles.joined}
        >
          <SizeFields control={control} disabled={isLocked("netQuantity")} />
          <CategoryField control={control} disabled={isLocked("categoryId")} />
          <FormField
            control={control}
            name="barcode"
            rules={buildBarcodeRules(t, { isRequired: false })}
            label={t("productForm.barcode")}
            inputMode="numeric"
            disabled={isLocked("barcode")}
          />
          {!isLocked("visibility") && <PersonalToggle control={control} />}
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ joined: { marginTop: -SPACING.gap } });
