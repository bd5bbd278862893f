import fs from "node:fs";

const DEFAULT_PROFILE = {
  language: "en",
  colorScheme: "light",
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 24 },
};

function createTranslator(language) {
  const messages = JSON.parse(
    fs.readFileSync(
      new URL(`../../mobile/src/constants/locales/${language}.json`, import.meta.url),
    ),
  );
  return (key) => key.split(".").reduce((scope, name) => scope[name], messages);
}

/** Opens the preview in a browser context of its own, which stands for one phone. */
export async function openPhone(browser, { path = "/", query, profile }) {
  const {
    language,
    colorScheme,
    viewport,
    insets,
    fontScale = 1,
  } = { ...DEFAULT_PROFILE, ...profile };
  const context = await browser.newContext({
    viewport,
    colorScheme,
    locale: language,
    deviceScaleFactor: 2,
    reducedMotion: "reduce",
  });
  const page = await context.newPage();
  const pageErrors = [];
  page.on("pageerror", (error) => pageErrors.push(error));
  await (await context.newCDPSession(page)).send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.goto(
    `${process.env.PREVIEW_URL}${path}?${new URLSearchParams({ ...query, fontScale })}`,
  );

  const t = createTranslator(language);
  // The last match is the topmost: sheets and dialogs follow the screens in the document.
  const findRole = (role, name) =>
    page.getByRole(role, { name, exact: typeof name === "string" }).last();
  const tap = (name, role = "button") => findRole(role, name).click();
  const openTab = (name) => tap(t(`tabs.${name}`), "tab");

  return {
    page,
    pageErrors,
    t,
    findRole,
    tap,
    openTab,
    findText: (text) => page.getByText(text).filter({ visible: true }).last(),
    tapText: (text) => page.getByText(text).filter({ visible: true }).last().click(),
    fillField: (label, text) => page.getByLabel(label, { exact: true }).last().fill(text),
    setOffline: (isOffline) => context.setOffline(isOffline),
    scanDemoBarcode: () => tap("Demo barcode"),

    async signIn(provider = "google") {
      await openTab("Profile");
      await tap(t("signIn.action"));
      await tap(t(`signIn.${provider}`));
      await findRole("button", t("profile.editNickname")).waitFor();
      await openTab("Scan");
    },

    async typeBarcode(barcode) {
      await tap(t("scan.typeBarcode"));
      await page.getByLabel(t("productForm.barcode"), { exact: true }).fill(barcode);
      await tap(t("scan.find"));
    },
  };
}
