import * as controller from "../controllers/categoryController.js";

export function addCategoryRoutes(router) {
  router.get("/categories", controller.listCategories);
}
