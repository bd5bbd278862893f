import * as controller from "../controllers/moderationController.js";
import { requireModerator, requireUser } from "../middlewares/authentication.js";

export function addModerationRoutes(router) {
  router.post("/flags", requireUser, controller.createFlag);
  router.get("/moderation/flags", requireModerator, controller.listQueue);
  router.get("/moderation/:id/merge-candidates", requireModerator, controller.listMergeCandidates);
  router.post("/moderation/:id/hide", requireModerator, controller.hideTarget);
  router.post("/moderation/:id/restore", requireModerator, controller.restoreTarget);
  router.post("/moderation/:id/merge", requireModerator, controller.mergeTarget);
}
