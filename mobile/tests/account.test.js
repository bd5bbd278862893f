import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createUser, postProduct } from "./support/backend";
import {
  expectText,
  openProduct,
  openTab,
  scanBarcode,
  tap,
  typeText,
  waitForValue,
} from "./support/interactions";
import { startScenario } from "./support/scenario";

async function openSignIn() {
  const scenario = await startScenario({ user: undefined });
  await openTab("Profile");
  await tap("Sign in");
  return scenario;
}

async function showPersonalProduct() {
  const scenario = await startScenario();
  await openTab("My Products");
  await tap("Personal", "radio");
  await expectText("No personal products");
  await postProduct(scenario.user, { name: "Focaccia", visibility: "personal" });
  return { ...scenario, row: await screen.findByRole("button", { name: /^Focaccia/ }) };
}

const countItems = async (user, path) => (await user.send("GET", path)).items.length;

test("a cancelled sign-in shows a toast and stays on Sign-in", async () => {
  const { phone } = await openSignIn();
  phone.adapters.signIn.requestIdToken.mockResolvedValue(undefined);

  await tap("Continue with Google");

  await expectText("Sign-in cancelled");
  await expectText("Continue with Google");
});

test("a failed sign-in shows an error and stays on Sign-in", async () => {
  const { phone } = await openSignIn();
  phone.adapters.signIn.requestIdToken.mockResolvedValue({ idToken: "", nonce: "" });

  await tap("Continue with Google");

  await expectText(/^Sign-in failed/);
  await expectText("Continue with Google");
});

test("a guest's star is set after Sign-in", async () => {
  const { product } = await startScenario({ user: undefined });
  await openProduct(product);

  await tap("Add to favourites");
  await tap("Continue with Google");

  expect(await screen.findByRole("button", { name: "Remove from favourites" })).toBeOnTheScreen();
});

test("a token that outlived a reinstall does not sign the user in", async () => {
  const { phone } = await startScenario();
  phone.adapters.storage.values.clear();

  await phone.restart();
  await openTab("Profile");

  await expectText("You’re browsing as a guest");
});

test("a favourite added on another device appears live", async () => {
  const { user, product } = await startScenario();
  await openTab("My Products");
  await expectText("No favourites yet");

  await (await createUser(user.subject)).send("PUT", `/favourites/${product.id}`);

  await expectText("from €1.00");
});

test("the screen-reader action removes a personal product, and Undo restores it", async () => {
  const { user, row } = await showPersonalProduct();

  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "remove" } });
  await waitForValue(() => countItems(user, "/me/products"), 0);

  await tap("Undo");
  await waitForValue(() => countItems(user, "/me/products"), 1);
});

test("a star set offline loses to a later removal on another device", async () => {
  const { phone, user, product } = await startScenario();
  await openProduct(product);
  phone.setOnline(false);
  await tap("Add to favourites");
  await screen.findByRole("button", { name: "Remove from favourites" });
  await user.send("DELETE", `/favourites/${product.id}`);

  phone.setOnline(true);

  expect(await screen.findByRole("button", { name: "Add to favourites" })).toBeOnTheScreen();
});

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

test("the language choice holds after a restart and changes the price format", async () => {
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
