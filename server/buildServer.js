import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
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

// The route pattern replaces the URL and the client's IP address in the log.
const serializeRequest = (request) => ({ method: request.method, route: request.routeOptions.url });

/** Returns a Fastify instance that is not listening yet. Closing it closes `services.database`. */
export async function buildServer({ config, services, logStream }) {
  const server = Fastify({
    logger: { level: config.LOG_LEVEL, stream: logStream, serializers: { req: serializeRequest } },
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

  await server.register(helmet);
  if (config.CORS_ORIGIN) {
    await server.register(cors, {
      origin: config.CORS_ORIGIN,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['Retry-After'],
    });
  }
  // A phone's HTTP cache would keep a family's records and photos after their deletion.
  server.addHook('onRequest', async (request, reply) => {
    reply.header('Cache-Control', 'no-store');
  });
  requireAuthentication(server, services);

  for (const routePlugin of ROUTE_PLUGINS) {
    server.register(routePlugin, { config, ...services });
  }
  return server;
}
