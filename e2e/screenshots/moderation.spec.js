import { openFromProfile } from "../support/flows.js";
import { defineScene } from "../support/scenes.js";

defineScene("moderation", { signIn: "apple" }, async (phone) => {
  await openFromProfile(phone, "moderation.title");
  return phone.findText(phone.t("moderation.statuses.flagged"));
});

defineScene("merge", { signIn: "apple" }, async (phone) => {
  await openFromProfile(phone, "moderation.title");
  await phone.tap(phone.t("moderation.merge"));
  return phone.findText("Via Spallanzani");
});

defineScene("merge-confirmation", { signIn: "apple" }, async (phone) => {
  await openFromProfile(phone, "moderation.title");
  await phone.page
    .getByRole("button", { name: phone.t("moderation.merge") })
    .first()
    .click();
  await phone.tapText("Spaghetti n. 5");
  return phone.findText(phone.t("merge.confirmTitle"));
});

defineScene("merge-empty", { signIn: "apple", hasKeyboard: true }, async (phone) => {
  await openFromProfile(phone, "moderation.title");
  await phone.tap(phone.t("moderation.merge"));
  await phone.fillField(phone.t("storePicker.search"), "xyz");
  return phone.findText(phone.t("merge.emptyTitle"));
});
