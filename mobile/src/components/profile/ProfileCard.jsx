import { StyleSheet, View } from "react-native";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card, Hairline } from "@/components/common/Card";
import { FigureRow } from "@/components/common/FigureRow";
import { IconButton } from "@/components/common/IconButton";
import { LogoMark } from "@/components/common/LogoMark";
import { useLocale } from "@/contexts/LocaleContext";
import { useColor } from "@/hooks/useColor";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";

const LONG_NICKNAME_LENGTH = 13;

export function ProfileCard({ profile, onEditNickname }) {
  const { t, formatNumber } = useLocale();
  const figures = ["priceCount", "productCount", "storeCount"].map((name) => ({
    label: t(`profile.${name}`),
    value: formatNumber(profile[name]),
  }));
  return (
    <Card isPadded>
      <View style={styles.identity}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: useColor("primary") }]}>
          <AppText variant="title" color="onPrimary" allowFontScaling={false}>
            {[...profile.nickname].slice(0, 2).join("").toUpperCase()}
          </AppText>
        </View>
        <View accessible style={styles.texts}>
          <AppText
            variant={profile.nickname.length > LONG_NICKNAME_LENGTH ? "rowTitle" : "heading"}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {profile.nickname}
          </AppText>
          <SecondaryText>
            {t("profile.contributions", {
              count: profile.contributionCount,
              amount: formatNumber(profile.contributionCount),
            })}
          </SecondaryText>
        </View>
        <IconButton
          icon="pencil-outline"
          color="primary"
          label={t("profile.editNickname")}
          onPress={onEditNickname}
        />
      </View>
      <Hairline inset={0} />
      <FigureRow figures={figures} />
    </Card>
  );
}

export function GuestCard() {
  const { t } = useLocale();
  const requireSignIn = useRequireSignIn();
  return (
    <Card isPadded>
      <View style={styles.identity}>
        <LogoMark size={56} />
        <View accessible style={styles.texts}>
          <AppText variant="section">{t("guest.account.title")}</AppText>
          <SecondaryText>{t("guest.account.message")}</SecondaryText>
        </View>
      </View>
      <Button label={t("signIn.action")} onPress={() => requireSignIn("account")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: "row", alignItems: "center", gap: 14 },
  avatar: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 28,
  },
  texts: { flex: 1 },
});
