import * as controller from "../controllers/mediaController.js";
import { requireUser } from "../middlewares/authentication.js";

export function addMediaRoutes(router) {
  router.get("/media/:photoKey", controller.getPhoto);
  router.post("/media", requireUser, controller.uploadPhoto);
}
