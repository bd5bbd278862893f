import {
  attachImportedPhoto,
  upsertReferences,
} from "../../../backend/src/repositories/importRepository.js";
import { updateRole, upsertUser } from "../../../backend/src/repositories/userRepository.js";
import { ensurePackPicture } from "./packPictures.js";

const LOOKUP_RECORD = {
  barcode: "8001234567903",
  name: "Pasta 500 g",
  brand: "Acme",
  categoryId: "dry-pasta",
  netQuantity: 500,
};

/** Writes what every development database has: the test moderator and the lookup's fixed record. */
export async function seedFixedRecords(context) {
  const { database } = context;
  for (const provider of ["google", "apple"]) {
    const userId = await upsertUser(database, {
      provider,
      subject: "moderator",
      nickname: "gufo_1",
    });
    await updateRole(database, userId, "moderator");
  }
  await upsertReferences(database, [LOOKUP_RECORD]);
  const photoKey = await ensurePackPicture(context, {
    shape: "box",
    color: "#22857f",
    accent: "#f0cb63",
  });
  await attachImportedPhoto(database, LOOKUP_RECORD.barcode, photoKey);
}
