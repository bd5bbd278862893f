import { pingDatabase } from "../repositories/healthRepository.js";

export async function checkHealth({ database }) {
  await pingDatabase(database);
  return { status: "ok" };
}
