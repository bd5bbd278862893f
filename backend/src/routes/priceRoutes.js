import * as controller from "../controllers/priceController.js";
import { requireUser } from "../middlewares/authentication.js";

export function addPriceRoutes(router) {
  router.get("/products/:id/prices", controller.listPrices);
  router.get("/products/:id/price-summary", controller.getPriceSummary);
  router.get("/products/:id/store-prices", controller.listStorePrices);
  router.get("/products/:id/price-report", controller.getPriceReport);
  router.get("/products/:id/alternatives", controller.listAlternatives);
  router.get("/me/prices", requireUser, controller.listOwnPrices);
  router.post("/prices", requireUser, controller.createPrice);
  router.delete("/prices/:id", requireUser, controller.withdrawPrice);
}
