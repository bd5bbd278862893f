import path from "node:path";
import dotenv from "dotenv";
import Joi from "joi";
import { UsageError } from "./errors/usageError.js";

const BACKEND_DIRECTORY = path.join(import.meta.dirname, "..");

const positiveInteger = Joi.number().integer().min(1).empty("");
const text = Joi.string().trim().empty("");

const environmentSchema = Joi.object({
  DATABASE_URL: text.when("NODE_ENV", {
    is: "production",
    then: Joi.required(),
    otherwise: text.default("postgres://postgres:postgres@localhost:5432/cartellino"),
  }),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  QUERY_TIMEOUT_MS: positiveInteger.default(10_000),
  HOST: text.default("0.0.0.0"),
  PORT: Joi.number().port().empty("").default(3000),
  MEDIA_DIRECTORY: text.default("media"),
  READ_LIMIT_PER_MINUTE: positiveInteger.default(3000),
  WRITE_LIMIT_PER_MINUTE: positiveInteger.default(300),
  SIGN_IN_LIMIT_PER_MINUTE: positiveInteger.default(60),
  SOCKET_HEARTBEAT_MS: positiveInteger.default(30_000),
  TRUSTED_PROXIES: text,
  CORS_ORIGIN: text,
  GOOGLE_CLIENT_ID: text,
  APPLE_CLIENT_ID: text,
  LOG_LEVEL: text.valid("silent", "error", "warn", "info").default("info"),
}).unknown();

/** Returns the process environment, completed by `backend/.env` if that file exists. */
export function loadEnvironment() {
  dotenv.config({ path: path.join(BACKEND_DIRECTORY, ".env"), quiet: true });
  return process.env;
}

export function parseSettings(environment) {
  const { value, error } = environmentSchema.validate({ ...environment }, { abortEarly: false });
  if (error) throw new UsageError(`Invalid settings: ${error.message}`);
  return {
    databaseUrl: value.DATABASE_URL,
    databasePoolSize: value.DATABASE_POOL_SIZE,
    queryTimeoutMs: value.QUERY_TIMEOUT_MS,
    host: value.HOST,
    port: value.PORT,
    mediaDirectory: path.resolve(BACKEND_DIRECTORY, value.MEDIA_DIRECTORY),
    readLimitPerMinute: value.READ_LIMIT_PER_MINUTE,
    writeLimitPerMinute: value.WRITE_LIMIT_PER_MINUTE,
    signInLimitPerMinute: value.SIGN_IN_LIMIT_PER_MINUTE,
    socketHeartbeatMs: value.SOCKET_HEARTBEAT_MS,
    trustedProxies: value.TRUSTED_PROXIES,
    corsOrigin: value.CORS_ORIGIN,
    clientIds: { google: value.GOOGLE_CLIENT_ID, apple: value.APPLE_CLIENT_ID },
    logLevel: value.LOG_LEVEL,
  };
}
