import { Button } from "@/components/common/Button";
import { StackHeader } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { InfoCard } from "@/components/profile/InfoCard";
import { useLocale } from "@/contexts/LocaleContext";
import { useContact } from "@/hooks/useContact";

const SECTION_ICONS = {
  account: "account-outline",
  contributions: "earth",
  personal: "lock-outline",
  location: "map-marker-outline",
  deletion: "delete-outline",
};

export function PrivacyScreen() {
  const { t } = useLocale();
  const { contactEmail, openContact } = useContact();
  return (
    <Screen header={<StackHeader title={t("privacy.title")} />}>
      <ScreenScroll>
        {Object.entries(SECTION_ICONS).map(([name, icon]) => (
          <InfoCard key={name} icon={icon} {...t(`privacy.${name}`)} />
        ))}
        <InfoCard
          icon="email-outline"
          title={t("privacy.rights.title")}
          message={t("privacy.rights.message", { contactEmail })}
        >
          <Button variant="tonal" label={t("profile.contact")} onPress={openContact} />
        </InfoCard>
      </ScreenScroll>
    </Screen>
  );
}
