import { buildServer } from '../../server/buildServer.js';
import { parseConfig } from '../../server/config.js';
import { applyMigrations } from '../../server/database.js';
import { createServices } from '../../server/services.js';
import { registerFakeModelRoutes, startFakeModelServer } from './fakeModelServer.js';
import { createFakeReceiptVerifiers } from './fakeReceiptVerifier.js';
import { startMailSink } from './mailSink.js';

const DEVELOPMENT_ENVIRONMENT = {
  AUTH_SECRET: 'development-only-secret-0123456789abcdef',
  // A phone on the same network must reach the API.
  HOST: '0.0.0.0',
  CORS_ORIGIN: '*',
  LOG_LEVEL: 'warn',
};

/** Builds the production server with the fakes and the /dev routes. `environment` overrides. */
export async function buildDevelopmentServer({ environment, onMailMessage }) {
  await applyMigrations(environment.DATABASE_URL);
  const mailSink = await startMailSink({ onMessage: onMailMessage });
  const modelServer = await startFakeModelServer();
  const config = parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    ...mailSink.environment,
    ...modelServer.environment,
    ...environment,
  });
  const services = { ...createServices(config), receiptVerifiers: createFakeReceiptVerifiers() };

  const server = await buildServer({ config, services });
  server.register(registerFakeModelRoutes, { modelServer });
  server.get('/dev/sign-in-code', { config: { isPublic: true } }, async () => {
    const { email = null, code = null } = mailSink.messages.at(-1) ?? {};
    return { email, code };
  });
  server.addHook('onClose', () => Promise.all([mailSink.close(), modelServer.close()]));

  return { server, config, database: services.database, mailSink, modelServer };
}
