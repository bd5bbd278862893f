import { parseBarcode } from "@cartellino/domain/barcode";
import { useForm } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { Button } from "@/components/common/Button";
import { FormField } from "@/components/input/FormField";
import { Sheet, SheetBody } from "@/components/overlay/Sheet";
import { useLocale } from "@/contexts/LocaleContext";
import { buildBarcodeRules } from "@/utils/formRules";

export function BarcodeForm({ isInSheet, isBusy, onBarcode }) {
  const { t } = useLocale();
  const { control, handleSubmit } = useForm({ defaultValues: { barcode: "" } });
  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    onBarcode(parseBarcode(values.barcode).barcode);
  });
  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="barcode"
        rules={buildBarcodeRules(t, { isRequired: true })}
        label={t(isInSheet ? "productForm.barcode" : "scan.typeBarcode")}
        hint={t("scan.barcodeHint")}
        inputMode="numeric"
        isInSheet={isInSheet}
        autoFocus={isInSheet}
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t("scan.find")} isBusy={isBusy} onPress={submitForm} />
    </View>
  );
}

export function BarcodeSheet({ onBarcode, onClose }) {
  const { t } = useLocale();
  function submitBarcode(barcode) {
    onClose();
    onBarcode(barcode);
  }
  return (
    <Sheet title={t("scan.typeBarcode")} onClose={onClose}>
      <SheetBody>
        <BarcodeForm isInSheet onBarcode={submitBarcode} />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: 8 } });
