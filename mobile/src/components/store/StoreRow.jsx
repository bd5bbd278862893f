import { Badge } from "@/components/common/Badge";
import { Row } from "@/components/common/Row";
import { ChainAvatar } from "@/components/store/ChainAvatar";
import { useLocale } from "@/contexts/LocaleContext";
import { useDistanceFormatter } from "@/hooks/state/useLocation";
import { joinDetails } from "@/utils/formatting";

export function StoreRow({ store, isPromo, ...rowProps }) {
  const { t } = useLocale();
  const formatStoreDistance = useDistanceFormatter();
  return (
    <Row
      leading={<ChainAvatar store={store} />}
      title={store.name}
      badge={isPromo && <Badge label={t("prices.promo")} />}
      subtitle={joinDetails(store.addressText, formatStoreDistance(store))}
      {...rowProps}
    />
  );
}
