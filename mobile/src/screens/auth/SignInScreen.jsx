import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { AppText, SecondaryText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { IconCircle } from "@/components/common/Icon";
import { LogoMark } from "@/components/common/LogoMark";
import { Touchable } from "@/components/common/Touchable";
import { Notice } from "@/components/feedback/Notice";
import { StackHeader } from "@/components/layout/Headers";
import { Screen, ScreenScroll } from "@/components/layout/Screen";
import { WHITE } from "@/constants/colors";
import { SPACING, TOUCH_TARGET } from "@/constants/layout";
import { useLocale } from "@/contexts/LocaleContext";
import { useServices } from "@/contexts/ServicesContext";
import { useSignIn } from "@/hooks/queries/useAccount";
import { useFeedback } from "@/hooks/state/useFeedback";
import { useContact } from "@/hooks/useContact";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

const BENEFIT_ICONS = { share: "tag-outline", sync: "star-outline", privacy: "incognito" };

function ProviderButton({ provider, ...buttonProps }) {
  const { t } = useLocale();
  const { colors, dark } = useTheme();
  const variants = {
    apple: dark ? { background: WHITE, color: "#000000" } : { background: "#000000", color: WHITE },
    google: { background: "surface", color: "onSurface" },
  };
  const style = provider === "google" && { borderWidth: 1, borderColor: colors.outline };
  return (
    <Button
      variant={variants[provider]}
      icon={provider}
      label={t(`signIn.${provider}`)}
      style={style}
      {...buttonProps}
    />
  );
}

export function SignInScreen({ route, navigation }) {
  const { t, describeError } = useLocale();
  const { showSnackbar } = useFeedback();
  const { openContact } = useContact();
  const { providers } = useServices().adapters.signIn;
  const isShortScreen = useIsShortScreen();
  const attempt = useSignIn();

  function finishAttempt(isSignedIn) {
    if (isSignedIn) navigation.goBack();
    else showSnackbar(t("signIn.cancelled"), { icon: "information", isAtTop: true });
  }

  return (
    <Screen background="surface" header={<StackHeader isModal />}>
      <ScreenScroll>
        <View style={styles.introduction}>
          <LogoMark size={isShortScreen ? 64 : 104} />
          <View>
            <AppText role="heading" variant="pageTitle" align="center">
              Cartellino
            </AppText>
            <AppText color="onSurfaceVariant" align="center">
              {t(`signIn.reasons.${route.params.reason}`)}
            </AppText>
          </View>
          <View style={[styles.benefits, !isShortScreen && styles.spacedBenefits]}>
            {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
              <View key={name} style={styles.benefit}>
                <IconCircle name={icon} size={isShortScreen ? 34 : 46} />
                <AppText variant="label" style={styles.benefitText}>
                  {t(`signIn.benefits.${name}`)}
                </AppText>
              </View>
            ))}
          </View>
        </View>
        {attempt.error && (
          <Notice tone="error" message={`${t("signIn.failed")} ${describeError(attempt.error)}`} />
        )}
        {providers.map((provider) => (
          <ProviderButton
            key={provider}
            provider={provider}
            isBusy={attempt.isPending && attempt.variables === provider}
            disabled={attempt.isPending && attempt.variables !== provider}
            onPress={() => attempt.mutate(provider, { onSuccess: finishAttempt })}
          />
        ))}
        <View style={styles.links}>
          <Button
            variant="text"
            label={t("signIn.notNow")}
            onPress={navigation.goBack}
            style={styles.notNow}
          />
          <Touchable role="link" onPress={() => navigation.navigate("Privacy")} style={styles.link}>
            <SecondaryText>{t("privacy.title")}</SecondaryText>
          </Touchable>
          <Touchable role="link" onPress={openContact} style={styles.link}>
            <SecondaryText>{t("profile.contact")}</SecondaryText>
          </Touchable>
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.gap },
  benefits: { gap: 8, maxWidth: "100%" },
  spacedBenefits: { gap: SPACING.gap, marginVertical: 24 },
  benefit: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  benefitText: { flexShrink: 1 },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    marginTop: -6,
    marginBottom: -SPACING.gap,
  },
  notNow: { width: "100%" },
  link: { minHeight: TOUCH_TARGET, justifyContent: "center", paddingHorizontal: SPACING.gap },
});
