import * as categoryRepository from "../repositories/categoryRepository.js";
import { buildSinglePage } from "../utils/pagination.js";

export async function listCategories({ database }) {
  return buildSinglePage(await categoryRepository.listCategories(database));
}
