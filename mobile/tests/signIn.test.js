import { screen } from "@testing-library/react-native";
import { expectText, openProduct, openTab, tap } from "./support/interactions";
import { startScenario } from "./support/scenario";

async function openSignIn() {
  const scenario = await startScenario({ user: undefined });
  await openTab("Profile");
  await tap("Sign in");
  return scenario;
}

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
