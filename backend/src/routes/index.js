import { addAccountRoutes } from "./accountRoutes.js";
import { addAuthRoutes } from "./authRoutes.js";
import { addCategoryRoutes } from "./categoryRoutes.js";
import { addFavouriteRoutes } from "./favouriteRoutes.js";
import { addHealthRoutes } from "./healthRoutes.js";
import { addMediaRoutes } from "./mediaRoutes.js";
import { addModerationRoutes } from "./moderationRoutes.js";
import { addPriceRoutes } from "./priceRoutes.js";
import { addProductRoutes } from "./productRoutes.js";
import { addShoppingListRoutes } from "./shoppingListRoutes.js";
import { addStoreRoutes } from "./storeRoutes.js";

/** All routes share one router: leaving a nested router costs a turn of the event loop. */
export function addRoutes(router) {
  addProductRoutes(router);
  addPriceRoutes(router);
  addStoreRoutes(router);
  addMediaRoutes(router);
  addCategoryRoutes(router);
  addFavouriteRoutes(router);
  addShoppingListRoutes(router);
  addAuthRoutes(router);
  addAccountRoutes(router);
  addModerationRoutes(router);
  addHealthRoutes(router);
}
