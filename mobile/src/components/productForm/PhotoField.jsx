import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText } from "@/components/common/AppText";
import { Icon, IconCircle } from "@/components/common/Icon";
import { Touchable } from "@/components/common/Touchable";
import { ActionSheet } from "@/components/overlay/ActionSheet";
import { ProductThumbnail } from "@/components/product/ProductThumbnail";
import { RADII } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { useSheet } from "@/hooks/useSheet";

const PHOTO_SIZE = 120;

export function PhotoField({ form, disabled }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const { sheet, openSheet } = useSheet();
  const [photo, photoKey, categoryId] = useWatch({
    control: form.control,
    name: ["photo", "photoKey", "categoryId"],
  });
  const setPhoto = (newPhoto) => form.setValue("photo", newPhoto, { shouldDirty: true });
  const pickPhoto = usePhotoPicker({ getFormValues: form.getValues, onPhoto: setPhoto });
  const hasPhoto = Boolean(photo || photoKey);

  function removePhoto() {
    setPhoto(null);
    form.setValue("photoKey", null, { shouldDirty: true });
  }

  const actions = [
    {
      icon: "camera-outline",
      label: t("productForm.photo.camera"),
      onPress: () => pickPhoto("camera"),
    },
    {
      icon: "image-outline",
      label: t("productForm.photo.gallery"),
      onPress: () => pickPhoto("gallery"),
    },
    hasPhoto && {
      icon: "delete-outline",
      label: t("productForm.photo.remove"),
      isDestructive: true,
      onPress: removePhoto,
    },
  ];
  const label = t(hasPhoto ? "productForm.photo.change" : "productForm.photo.add");
  return (
    <>
      <Touchable
        aria-label={label}
        disabled={disabled}
        onPress={() => openSheet(ActionSheet, { title: label, actions })}
        style={styles.target}
      >
        {hasPhoto ? (
          // The owner's token is sent, since the stored photo may be that of a personal product.
          <ProductThumbnail
            product={{ photoKey, categoryId, visibility: "personal" }}
            localUri={photo?.uri}
            size={PHOTO_SIZE}
          />
        ) : (
          <View
            style={[
              styles.placeholder,
              { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
            ]}
          >
            <Icon name="camera-plus-outline" size={32} color="primary" />
            <AppText variant="chip" color="primary" align="center">
              {label}
            </AppText>
          </View>
        )}
        {hasPhoto && !disabled && (
          <View style={styles.editMark}>
            <IconCircle name="pencil" size={34} color="onPrimary" background="primary" />
          </View>
        )}
      </Touchable>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: "center", width: PHOTO_SIZE, height: PHOTO_SIZE },
  placeholder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: "dashed",
  },
  editMark: { position: "absolute", right: -8, bottom: -6 },
});
