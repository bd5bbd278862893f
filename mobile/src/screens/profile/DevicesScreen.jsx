import { getRomeDay } from "@cartellino/domain/day";
import { SecondaryText } from "@/components/common/AppText";
import { RowGroup } from "@/components/common/Card";
import { IconCircle } from "@/components/common/Icon";
import { IconButton } from "@/components/common/IconButton";
import { Row } from "@/components/common/Row";
import { StatusLine } from "@/components/common/StatusLine";
import { GuestState } from "@/components/feedback/GuestState";
import { QueryFallback } from "@/components/feedback/QueryFallback";
import { SkeletonRows } from "@/components/feedback/Skeleton";
import { StackHeader } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { useLocale } from "@/contexts/LocaleContext";
import { useDevices, useSignOutDevice } from "@/hooks/queries/useAccount";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useIsSignedIn } from "@/hooks/state/useSession";

function DeviceRow({ device }) {
  const { t, formatRelativeDay } = useLocale();
  const { requestConfirmation } = useFeedback();
  const signOut = useSignOutDevice();
  const label = t("devices.signOut", { name: device.name });

  async function confirmSignOut() {
    const dialog = {
      icon: "cellphone-remove",
      ...t("devices.confirmation"),
      title: t("devices.confirmation.title", { name: device.name }),
      isDestructive: true,
    };
    if (await requestConfirmation(dialog)) signOut.mutate(device.id);
  }

  return (
    <Row
      leading={<IconCircle name={device.platform === "ios" ? "apple" : "android"} />}
      title={device.name}
      subtitle={
        device.isCurrent ? (
          <StatusLine icon="check-circle" color="primary" text={t("devices.current")} />
        ) : (
          t("devices.lastSeen", { day: formatRelativeDay(getRomeDay(device.lastSeenAt)) })
        )
      }
      action={
        !device.isCurrent && (
          <IconButton
            icon="logout"
            size={22}
            color="error"
            label={label}
            disabled={signOut.isPending}
            onPress={confirmSignOut}
          />
        )
      }
    />
  );
}

export function DevicesScreen() {
  const { t } = useLocale();
  const isSignedIn = useIsSignedIn();
  const query = useDevices();

  function renderContent() {
    if (!isSignedIn) return <GuestState icon="cellphone-link" reason="account" />;
    if (!query.data) {
      return <QueryFallback query={query} skeleton={<SkeletonRows rowCount={2} />} />;
    }
    return (
      <>
        <RowGroup>
          {query.data.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </RowGroup>
        <SecondaryText align="center">{t("devices.hint")}</SecondaryText>
      </>
    );
  }

  return (
    <Screen header={<StackHeader title={t("devices.title")} />}>
      <ScreenScroll>{renderContent()}</ScreenScroll>
    </Screen>
  );
}
