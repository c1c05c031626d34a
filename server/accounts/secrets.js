import { createHash, randomBytes } from "node:crypto";
import { Algorithm, hash, verify } from "@node-rs/argon2";

/** OWASP's first choice of argon2id settings. */
const ARGON = { algorithm: Algorithm.Argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export const randomSecret = () => randomBytes(32).toString("base64url");

export const sha256 = (text) => createHash("sha256").update(text).digest("base64url");

export const hashPassword = (password) => hash(password, ARGON);

/** With no hash to check, it does the same work, so that the time taken does not say whether an account exists. */
export async function passwordMatches(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
