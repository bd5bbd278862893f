import * as controller from "../controllers/authController.js";

export function addAuthRoutes(router) {
  router.post("/auth/social", controller.signIn);
  router.post("/auth/callback", controller.relayAuthCallback);
}
