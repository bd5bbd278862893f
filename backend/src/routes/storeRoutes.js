import * as controller from "../controllers/storeController.js";
import { requireUser } from "../middlewares/authentication.js";

export function addStoreRoutes(router) {
  router.get("/stores", controller.listStores);
  router.get("/stores/:id", controller.getStore);
  router.get("/chains", controller.listChains);
  router.get("/map/markers", controller.listMapMarkers);
  router.post("/stores", requireUser, controller.createStore);
}
