import { randomBytes } from "node:crypto";

/** Accepts any `idToken` as the subject, with any nonce. */
export async function verifyTestToken({ idToken }) {
  return { subject: idToken, nonceHash: randomBytes(32), expiresAt: new Date() };
}
