import { fireEvent, screen } from "@testing-library/react-native";
import { createUser } from "./support/backend";
import { expectText, openProduct, openTab, tap, waitForValue } from "./support/interactions";
import { showPersonalProduct, startScenario } from "./support/scenario";

const countItems = async (user, path) => (await user.send("GET", path)).items.length;

test("a favourite added on another device appears live", async () => {
  const { user, product } = await startScenario();
  await openTab("My Products");
  await expectText("No favourites yet");

  await (await createUser(user.subject)).send("PUT", `/favourites/${product.id}`);

  await expectText("from €1.00");
});

async function removePersonalProduct() {
  const { user, row } = await showPersonalProduct();
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "remove" } });
  return () => countItems(user, "/me/products");
}

test("the screen-reader action removes a personal product", async () => {
  const countProducts = await removePersonalProduct();

  await waitForValue(countProducts, 0);
});

test("Undo restores a removed personal product", async () => {
  const countProducts = await removePersonalProduct();
  await waitForValue(countProducts, 0);

  await tap("Undo");

  await waitForValue(countProducts, 1);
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
