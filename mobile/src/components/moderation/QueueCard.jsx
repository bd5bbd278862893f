import { getRomeDay } from "@cartellino/domain/day";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { Badge } from "@/components/common/Badge";
import { Button } from "@/components/common/Button";
import { ButtonRow } from "@/components/common/ButtonRow";
import { Card } from "@/components/common/Card";
import { StatusLine } from "@/components/common/StatusLine";
import { TargetRows } from "@/components/moderation/TargetRows";
import { SPACING } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useModerateTarget } from "@/hooks/queries/useModeration";
import { useColor } from "@/hooks/useColor";
import { joinDetails } from "@/utils/formatting";

const NEUTRAL_BADGE = { color: "onSurfaceVariant", background: "surfaceVariant" };
const ALERT_BADGE = { color: "error", background: "errorContainer" };

function FlagDetails({ item }) {
  const { t, formatRelativeDay } = useLocale();
  const borderColor = useColor("outlineVariant");
  const { reasons, notes, lastAction } = item;
  return (
    <>
      <View style={styles.badges}>
        {reasons.map(({ reason, flagCount }) => (
          <Badge
            key={reason}
            {...NEUTRAL_BADGE}
            label={`${t(`flag.reasons.${reason}`)} × ${flagCount}`}
          />
        ))}
      </View>
      {notes.map((note, index) => (
        <AppText key={index} style={[styles.note, { borderColor }]}>
          {note}
        </AppText>
      ))}
      {lastAction && (
        <StatusLine
          icon="history"
          text={joinDetails(
            t(`moderation.lastAction.${lastAction.action}`, {
              nickname: lastAction.moderatorNickname ?? t("prices.anonymous"),
            }),
            formatRelativeDay(getRomeDay(lastAction.createdAt)),
          )}
        />
      )}
    </>
  );
}

export function QueueCard({ item }) {
  const { t, formatRelativeDay } = useLocale();
  const navigation = useNavigation();
  const moderation = useModerateTarget();
  const isHidden = item.targetStatus === "hidden";
  const buildActionProps = (action) => ({
    label: t(`moderation.${action}`),
    isBusy: moderation.isPending && moderation.variables.action === action,
    onPress: () => moderation.mutate({ flagId: item.id, action }),
    style: styles.button,
  });

  return (
    <Card>
      <View style={[styles.badges, styles.heading]}>
        <Badge label={t(`moderation.types.${item.targetType}`)} />
        {item.targetStatus !== "active" && (
          <Badge {...ALERT_BADGE} label={t(`moderation.statuses.${item.targetStatus}`)} />
        )}
        <SecondaryText align="right" style={styles.day}>
          {formatRelativeDay(item.flaggedOn)}
        </SecondaryText>
      </View>
      <TargetRows item={item} />
      <View style={styles.details}>
        <FlagDetails item={item} />
        <ButtonRow>
          {!isHidden && <Button variant="danger" {...buildActionProps("hide")} />}
          {!isHidden && item.targetType !== "price" && (
            <Button
              variant="neutral"
              label={t("moderation.merge")}
              onPress={() => navigation.navigate("Merge", { item })}
              style={styles.button}
            />
          )}
          <Button variant="tonal" {...buildActionProps("restore")} />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6 },
  heading: { paddingHorizontal: SPACING.side, paddingTop: 14 },
  day: { flexGrow: 1 },
  details: { gap: 10, padding: SPACING.side, paddingTop: 2 },
  button: { paddingHorizontal: 6 },
  note: { paddingLeft: 10, borderLeftWidth: 3 },
});
