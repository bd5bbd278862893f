import * as categoryService from "../services/categoryService.js";

export async function listCategories(request, response) {
  response.json(await categoryService.listCategories(request.context));
}
