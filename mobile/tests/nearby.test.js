import { generatePosition, postPrice, postProduct, postStore } from "./support/backend";
import { expectText, moveMapTo, openProduct, tap } from "./support/interactions";
import { startScenario } from "./support/scenario";

test("Product detail says where it is cheaper nearby", async () => {
  const { product } = await startScenario();

  await openProduct(product);

  await expectText("€1.00 less at Lidl");
  await expectText(/800\sm away · seen 3 days ago/);
});

test("a stale promo is not recommended nearby", async () => {
  const { contributor, product, pam } = await startScenario();
  await postPrice(contributor, { product, store: pam, priceCents: 69, isPromo: true, ageDays: 30 });

  await openProduct(product);

  await expectText("€1.00 less at Lidl");
});

test("Near me leaves a distant store out of the bar", async () => {
  const { contributor, product } = await startScenario();
  await postPrice(contributor, {
    product,
    store: await postStore(contributor, "MD", generatePosition(), 0),
    priceCents: 50,
    ageDays: 5,
  });
  await openProduct(product);
  await expectText("€0.50 lowest");

  await tap(/All Italy/);
  await tap("Near me", "radio");

  await expectText("€1.00 lowest");
});

test("an area chosen on the map stands in for a denied location", async () => {
  const { product, position } = await startScenario({ position: undefined });
  await openProduct(product);

  await tap(/Is it cheaper near you/);
  await tap("Choose an area on the map");
  await moveMapTo(position);
  await tap("Use this area");

  await expectText("€1.00 less at Lidl");
});

test("a product with a lower unit price nearby is offered as an alternative", async () => {
  const { contributor, product, pam } = await startScenario();
  await postPrice(contributor, {
    product: await postProduct(contributor, { name: "Spaghetti Pam", netQuantity: 1000 }),
    store: pam,
    priceCents: 120,
  });

  await openProduct(product);

  await expectText("Spaghetti Pam");
});
