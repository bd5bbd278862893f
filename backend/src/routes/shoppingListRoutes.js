import * as controller from "../controllers/shoppingListController.js";
import { requireUser } from "../middlewares/authentication.js";

export function addShoppingListRoutes(router) {
  router.get("/shopping-list/items", requireUser, controller.listItems);
  router.get("/shopping-list/comparison", requireUser, controller.compareStores);
  router.put("/shopping-list/items/:productId", requireUser, controller.putItem);
  router.delete("/shopping-list/items/:productId", requireUser, controller.removeItem);
}
