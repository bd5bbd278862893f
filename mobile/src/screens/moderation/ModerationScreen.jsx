import { useState } from "react";
import { Button } from "@/components/common/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SkeletonCard } from "@/components/feedback/Skeleton";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { StackHeader } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { QueueCard } from "@/components/moderation/QueueCard";
import { useLocale } from "@/contexts/LocaleContext";
import { useModerationQueue } from "@/hooks/queries/useModeration";

const STATES = ["open", "hidden"];

export function ModerationScreen() {
  const { t } = useLocale();
  const [state, setState] = useState("open");
  const { query, items } = useModerationQueue(state);
  const skeleton = (
    <>
      <SkeletonCard bodyHeight={110} />
      <SkeletonCard bodyHeight={110} />
    </>
  );

  return (
    <Screen header={<StackHeader title={t("moderation.title")} />}>
      <ScreenScroll>
        <OfflineBanner />
        <SegmentedControl
          label={t("moderation.title")}
          options={STATES.map((value) => ({ value, label: t(`moderation.${value}.title`) }))}
          value={state}
          onChange={setState}
        />
        {!query.data && <QueryFallback query={query} skeleton={skeleton} />}
        {query.data && items.length === 0 && (
          <EmptyState icon="shield-check-outline" {...t(`moderation.${state}.empty`)} />
        )}
        {items.map((item) => (
          <QueueCard key={item.id} item={item} />
        ))}
        {query.hasNextPage && (
          <Button
            variant="text"
            label={t("common.showMore")}
            isBusy={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
