import * as controller from "../controllers/favouriteController.js";
import { requireUser } from "../middlewares/authentication.js";

export function addFavouriteRoutes(router) {
  router.get("/favourites", requireUser, controller.listFavourites);
  router.put("/favourites/:productId", requireUser, controller.addFavourite);
  router.delete("/favourites/:productId", requireUser, controller.removeFavourite);
}
