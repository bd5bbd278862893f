import * as controller from "../controllers/accountController.js";
import { requireUser } from "../middlewares/authentication.js";

export function addAccountRoutes(router) {
  router.get("/me", requireUser, controller.getAccount);
  router.put("/me", requireUser, controller.updateAccount);
  router.delete("/me", requireUser, controller.deleteAccount);
  router.get("/me/devices", requireUser, controller.listDevices);
  router.delete("/me/devices/:deviceId", requireUser, controller.signOutDevice);
}
