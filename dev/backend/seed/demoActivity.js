import { writeFavourite } from "../../../backend/src/services/favouriteService.js";
import { createFlag } from "../../../backend/src/services/flagService.js";
import { createPrice } from "../../../backend/src/services/priceService.js";
import { createProduct } from "../../../backend/src/services/productEditService.js";
import { putItem } from "../../../backend/src/services/shoppingListService.js";
import { DEMO_STORES, findDemoProduct } from "./demoCatalog.js";
import { deriveId } from "./identifiers.js";

const FAVOURITE_NAMES = [
  "Mozzarella",
  "Olio extravergine d’oliva",
  "Caffè macinato",
  "Passata di pomodoro",
  "Spaghetti n. 5",
];
const PACK_COUNTS = {
  "Spaghetti n. 5": 3,
  "Passata di pomodoro": 2,
  "Latte intero": 4,
  "Caffè macinato": 1,
  "Olio extravergine d’oliva": 1,
  "Parmigiano Reggiano 24 mesi": 1,
  "Tonno all’olio d’oliva": 2,
  "Frollini alla panna": 1,
  "Mele Golden": 2,
  "Detersivo per lavatrice": 1,
  "Uova fresche": 1,
};

/** Gives the test shopper favourites, a shopping list and a personal product. */
export async function seedShopperActivity(context) {
  for (const name of FAVOURITE_NAMES) {
    await writeFavourite(context, findDemoProduct(name).id, { isDeleted: false });
  }
  for (const [name, packCount] of Object.entries(PACK_COUNTS)) {
    await putItem(context, findDemoProduct(name).id, {
      packCount,
      isChecked: name === "Uova fresche",
    });
  }
  const productId = deriveId("product/personal");
  await createProduct(context, {
    id: productId,
    name: "Focaccia del banco",
    categoryId: "bread",
    unit: "g",
    netQuantity: 300,
    visibility: "personal",
  });
  await createPrice(context, {
    localId: "personal",
    productId,
    storeId: DEMO_STORES[0].id,
    priceCents: 289,
    isPromo: false,
  });
}

/** Fills the moderation queue with one target of each type. */
export async function seedFlags([author, ...reporters]) {
  const { resource: price } = await createPrice(author, {
    localId: "mistyped",
    productId: findDemoProduct("Latte intero").id,
    storeId: DEMO_STORES[4].id,
    priceCents: 1450,
    isPromo: false,
  });
  const notes = ["Sul cartellino c’è scritto 1,45 €.", null, null];
  for (const [index, note] of notes.entries()) {
    await createFlag(reporters[index], {
      targetType: "price",
      targetId: price.id,
      reason: "wrong_price",
      note,
    });
  }
  await createFlag(author, {
    targetType: "product",
    targetId: findDemoProduct("Spaghetti n.5").id,
    reason: "duplicate",
    note: "È già in catalogo con un altro codice.",
  });
  await createFlag(author, {
    targetType: "store",
    targetId: DEMO_STORES[7].id,
    reason: "other",
    note: "Chiuso per lavori.",
  });
}
