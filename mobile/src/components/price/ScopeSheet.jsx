import { Button } from "@/components/common/Button";
import { Hairline } from "@/components/common/Card";
import { IconCircle } from "@/components/common/Icon";
import { ChoiceRow } from "@/components/input/ChoiceRow";
import { Sheet } from "@/components/overlay/Sheet";
import { AreaSettings } from "@/components/profile/AreaSettings";
import { useLocale } from "@/contexts/LocaleContext";
import { useNearbyArea } from "@/hooks/state/useLocation";
import { usePreference } from "@/hooks/state/usePreference";

/** Sets what prices are compared with: all of Italy or the nearby area, and that area. */
export function ScopeSheet({ onClose }) {
  const { t } = useLocale();
  const [prefersNearMe, setPrefersNearMe] = usePreference("isNearMe");
  const area = useNearbyArea();
  return (
    <Sheet
      title={t("scope.title")}
      footer={<Button label={t("common.done")} onPress={onClose} />}
      onClose={onClose}
    >
      <ChoiceRow
        leading={<IconCircle name="earth" size={36} />}
        title={t("scope.italy")}
        isSelected={!prefersNearMe}
        onPress={() => setPrefersNearMe(false)}
      />
      <ChoiceRow
        leading={<IconCircle name="near-me" size={36} />}
        title={t("scope.near")}
        subtitle={area ? undefined : t("scope.needsPosition")}
        isSelected={prefersNearMe}
        onPress={() => setPrefersNearMe(true)}
      />
      <Hairline />
      <AreaSettings />
    </Sheet>
  );
}
