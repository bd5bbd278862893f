import { EmptyState } from "@/components/feedback/EmptyState";
import { SkeletonRows } from "@/components/feedback/Skeleton";
import { useLocale } from "@/contexts/LocaleContext";
import { useIsOnline } from "@/hooks/state/useIsOnline";

/** What stands in for the data of `query`: the offline state, the error with a retry, or `skeleton`. */
export function QueryFallback({ query, skeleton = <SkeletonRows />, isCompact }) {
  const { t, describeError } = useLocale();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <EmptyState isCompact={isCompact} icon="cloud-off-outline" {...t("states.offline")} />;
  }
  if (!query.isError) return skeleton;
  return (
    <EmptyState
      isCompact={isCompact}
      icon="cloud-alert-outline"
      title={t("states.errorTitle")}
      message={describeError(query.error)}
      action={{
        label: t("common.retry"),
        variant: "tonal",
        onPress: query.refetch,
      }}
    />
  );
}
