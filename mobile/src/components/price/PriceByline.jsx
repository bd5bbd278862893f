import { SecondaryText } from "@/components/common/AppText";
import { useLocale } from "@/contexts/LocaleContext";
import { capitalizeText, joinDetails } from "@/utils/formatting";

/** The day and the reporter of a price, on one line. */
export function PriceByline({ price }) {
  const { t, formatRelativeDay } = useLocale();
  return (
    <SecondaryText numberOfLines={1}>
      {joinDetails(
        capitalizeText(formatRelativeDay(price.observedOn)),
        price.reporterNickname ?? t("prices.anonymous"),
      )}
    </SecondaryText>
  );
}
