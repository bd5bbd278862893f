import { Linking } from "react-native";
import { Button } from "@/components/common/Button";
import { StackHeader } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { InfoCard } from "@/components/profile/InfoCard";
import { useLocale } from "@/contexts/LocaleContext";
import { useFeedback } from "@/hooks/state/useFeedback";

const SOURCES = [
  {
    name: "products",
    icon: "food-apple-outline",
    url: "https://world.openfoodfacts.org/terms-of-use",
  },
  { name: "stores", icon: "storefront-outline", url: "https://www.openstreetmap.org/copyright" },
  { name: "prices", icon: "tag-heart-outline", url: "https://opendatacommons.org/licenses/odbl/" },
];

export function CreditsScreen() {
  const { t } = useLocale();
  const { showError } = useFeedback();
  return (
    <Screen header={<StackHeader title={t("credits.title")} />}>
      <ScreenScroll>
        {SOURCES.map(({ name, icon, url }) => (
          <InfoCard key={name} icon={icon} {...t(`credits.${name}`)}>
            <Button
              variant="tonal"
              icon="open-in-new"
              label={t(`credits.${name}.link`)}
              onPress={() => Linking.openURL(url).catch(showError)}
            />
          </InfoCard>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
