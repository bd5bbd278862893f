import { waitFor } from "@testing-library/react-native";
import { createUser } from "./support/backend";
import {
  expectText,
  openTab,
  scanBarcode,
  tap,
  typeText,
  waitForValue,
} from "./support/interactions";
import { showPersonalProduct, startScenario } from "./support/scenario";

test("the nickname can be edited", async () => {
  const { user } = await startScenario();
  await openTab("Profile");

  await tap("Edit nickname");
  await typeText("Nickname", "Giò");
  await tap("Save");

  await waitForValue(async () => (await user.send("GET", "/me")).nickname, "Giò");
});

test("another device can be signed out", async () => {
  const { user } = await startScenario();
  const otherDevice = await createUser(user.subject);
  await openTab("Profile");
  await tap("Linked devices");

  await tap("Sign out Pixel 8");
  await tap("Sign out");

  await waitFor(() => expect(otherDevice.send("GET", "/me")).rejects.toThrow("401"));
});

test("the language choice holds after a restart", async () => {
  const { phone, product } = await startScenario();
  await openTab("Profile");
  await tap(/^Language/);
  await tap("Italiano", "radio");

  await phone.restart();
  await scanBarcode(product.barcode);

  await expectText(/^2,00\s€$/);
});

test.each([[["Sign out"]], [["Delete account", "Delete"]]])(
  "%s leaves nothing of the account on the phone",
  async (buttonNames) => {
    const { phone, user } = await showPersonalProduct();
    await tap(/^Focaccia/);
    await tap("Back");
    await waitFor(() => expect(phone.readStoredText()).toContain("Focaccia"));

    await openTab("Profile");
    for (const name of buttonNames) await tap(name);

    await expectText("You’re browsing as a guest");
    await waitFor(() =>
      expect(phone.readStoredText()).not.toMatch(new RegExp(`Focaccia|${user.user.id}`)),
    );
    expect(phone.state.token).toBeUndefined();
  },
);
