import cors from "cors";
import express from "express";
import helmet from "helmet";
import { createContextMiddleware } from "./middlewares/authentication.js";
import { createErrorHandler } from "./middlewares/errorHandler.js";
import { createAddressLimiter, createUserLimiter } from "./middlewares/rateLimits.js";
import { createValidation } from "./middlewares/validation.js";
import { addRoutes } from "./routes/index.js";

// The server sends JSON, photos and one static page. The headers that are turned off concern only
// documents that run scripts, or browsers that no longer exist.
const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", styleSrc: "'unsafe-inline'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

export function createApp(dependencies) {
  const { settings, logger } = dependencies;
  const app = express();
  app.set("trust proxy", settings.trustedProxies ?? false);
  app.set("etag", false);

  app.use(helmet(SECURITY_HEADERS));
  if (settings.corsOrigin) app.use(cors({ origin: settings.corsOrigin, maxAge: 600 }));
  app.use(createAddressLimiter(settings));
  app.use(createContextMiddleware(dependencies));
  app.use(createUserLimiter(settings));
  app.use(createValidation(settings));
  addRoutes(app);
  app.use(createErrorHandler(logger));
  return app;
}
