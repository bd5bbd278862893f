import { RowGroup } from "@/components/common/Card";
import { OfflineBanner } from "@/components/feedback/OfflineBanner";
import { UnsentNotice } from "@/components/feedback/UnsentNotice";
import { PageTitle, SectionTitle } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { AccountActions } from "@/components/profile/AccountActions";
import { AreaSettings } from "@/components/profile/AreaSettings";
import { NicknameSheet } from "@/components/profile/NicknameSheet";
import { PreferenceRow } from "@/components/profile/PreferenceRow";
import { GuestCard, ProfileCard } from "@/components/profile/ProfileCard";
import { SettingRow } from "@/components/profile/SettingRow";
import { useLocale } from "@/contexts/LocaleContext";
import { useProfile } from "@/hooks/queries/useAccount";
import { useModerationQueue } from "@/hooks/queries/useModeration";
import { useOutboxEntries } from "@/hooks/state/useOutbox";
import { useContact } from "@/hooks/useContact";
import { useSheet } from "@/hooks/useSheet";

function ModerationRow({ onPress }) {
  const { t } = useLocale();
  const count = useModerationQueue("open").firstPage?.openCount;
  return (
    <SettingRow
      icon="shield-check-outline"
      title={t("moderation.title")}
      count={count}
      onPress={onPress}
    />
  );
}

export function ProfileScreen({ navigation }) {
  const { t } = useLocale();
  const profile = useProfile();
  const queuedPriceCount = useOutboxEntries("price").length;
  const { contactEmail, openContact } = useContact();
  const { sheet, openSheet } = useSheet();

  return (
    <Screen header={<PageTitle title={t("tabs.Profile")} />}>
      <ScreenScroll>
        <OfflineBanner />
        <UnsentNotice />
        {profile ? (
          <ProfileCard
            profile={profile}
            onEditNickname={() => openSheet(NicknameSheet, { nickname: profile.nickname })}
          />
        ) : (
          <GuestCard />
        )}
        {profile && (
          <RowGroup>
            <SettingRow
              icon="tag-multiple-outline"
              title={t("myPrices.title")}
              count={queuedPriceCount}
              onPress={() => navigation.navigate("MyPrices")}
            />
            <SettingRow
              icon="cellphone-link"
              title={t("devices.title")}
              onPress={() => navigation.navigate("Devices")}
            />
            {profile.role === "moderator" && (
              <ModerationRow onPress={() => navigation.navigate("Moderation")} />
            )}
          </RowGroup>
        )}
        <SectionTitle title={t("profile.preferences")} />
        <RowGroup>
          <PreferenceRow name="theme" icon="theme-light-dark" />
          <PreferenceRow name="language" icon="translate" />
          <AreaSettings />
        </RowGroup>
        <SectionTitle title={t("profile.about")} />
        <RowGroup>
          <SettingRow
            icon="database-outline"
            title={t("credits.title")}
            onPress={() => navigation.navigate("Credits")}
          />
          <SettingRow
            icon="shield-lock-outline"
            title={t("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <SettingRow
            icon="email-outline"
            title={t("profile.contact")}
            subtitle={contactEmail}
            onPress={openContact}
          />
        </RowGroup>
        {profile && <AccountActions />}
      </ScreenScroll>
      {sheet}
    </Screen>
  );
}
