import * as controller from "../controllers/productController.js";
import { requireUser } from "../middlewares/authentication.js";

export function addProductRoutes(router) {
  router.get("/products", controller.findProductByBarcode);
  router.get("/products/search", controller.searchProducts);
  router.get("/products/:id", controller.getProduct);
  router.get("/products/:id/edit-rights", requireUser, controller.getEditRights);
  router.get("/lookup/:barcode", controller.lookUpBarcode);
  router.get("/me/products", requireUser, controller.listPersonalProducts);
  router.post("/products", requireUser, controller.createProduct);
  router.put("/products/:id", requireUser, controller.updateProduct);
  router.delete("/products/:id", requireUser, controller.deleteProduct);
}
