import { SecondaryText } from "@/components/common/AppText";
import { useLocale } from "@/contexts/LocaleContext";

/** The attribution that the ODbL requires wherever imported `source` data is shown. */
export function DataCredit({ source, style }) {
  const { t } = useLocale();
  return (
    <SecondaryText variant="caption" align="center" style={style}>
      {t(`credits.${source}.short`)}
    </SecondaryText>
  );
}
