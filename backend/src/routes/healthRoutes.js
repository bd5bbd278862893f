import * as controller from "../controllers/healthController.js";

export function addHealthRoutes(router) {
  router.get("/health", controller.getHealth);
}
