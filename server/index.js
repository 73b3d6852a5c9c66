import { buildServer } from './buildServer.js';
import { parseConfig } from './config.js';
import { applyMigrations } from './database.js';
import { createServices } from './services.js';
import { closeOnSignal } from './shutdown.js';

try {
  const config = parseConfig(process.env);
  await applyMigrations(config.DATABASE_URL);
  const server = await buildServer({ config, services: createServices(config) });
  closeOnSignal(server);
  await server.listen({ host: config.HOST, port: config.PORT });
} catch (error) {
  process.stderr.write(`The server failed to start. ${error.message}\n`);
  process.exit(1);
}
