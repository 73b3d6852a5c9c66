import cors from '@fastify/cors';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { requireAuthentication } from './authentication.js';
import { scheduleCleanup } from './cleanup.js';
import { handleError, handleUnknownRoute } from './errors.js';
import { registerAuthRoutes } from './routes/auth.js';
import { registerChatRoutes } from './routes/chat.js';
import { registerEntitlementRoutes } from './routes/entitlement.js';
import { registerFamilyRoutes } from './routes/family.js';
import { registerHealthRoutes } from './routes/health.js';
import { registerMediaRoutes } from './routes/media.js';
import { registerRecordRoutes } from './routes/records.js';

const REQUEST_TIMEOUT_MS = 120_000;

const ROUTE_PLUGINS = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerRecordRoutes,
  registerMediaRoutes,
  registerFamilyRoutes,
  registerChatRoutes,
  registerEntitlementRoutes,
];

const RESPONSE_HEADERS = {
  // A phone's HTTP cache would keep a family's records and photos after their deletion.
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
};

async function logResponse({ log, method, routeOptions }, { statusCode, elapsedTime }) {
  // Every open app polls, so a successful request is logged only at the debug level.
  const level = statusCode < 400 ? 'debug' : 'info';
  log[level]({ method, route: routeOptions.url, statusCode, elapsedMs: Math.round(elapsedTime) });
}

/** Returns a Fastify instance that is not listening yet. Closing it closes `services.database`. */
export async function buildServer({ config, services, logStream }) {
  const server = Fastify({
    logger: { level: config.LOG_LEVEL, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUST_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.addHook('onClose', () => services.database.close());
  scheduleCleanup(server, services);

  server.addHook('onResponse', logResponse);
  if (config.CORS_ORIGIN) {
    await server.register(cors, {
      origin: config.CORS_ORIGIN,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['Retry-After'],
    });
  }
  server.addHook('onRequest', async (request, reply) => {
    reply.headers(RESPONSE_HEADERS);
  });
  requireAuthentication(server, services);

  for (const routePlugin of ROUTE_PLUGINS) {
    server.register(routePlugin, { config, ...services });
  }
  return server;
}
