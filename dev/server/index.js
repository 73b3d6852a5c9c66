import { closeOnSignal } from '../../server/shutdown.js';
import { buildDevelopmentServer } from './buildDevelopmentServer.js';
import { createDatabaseIfMissing, getDatabaseUrl } from './postgres.js';

try {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const { server, config } = await buildDevelopmentServer({
    environment: { ...process.env, DATABASE_URL: databaseUrl },
    onMailMessage: ({ email, code }) => console.log(`Sign-in code for ${email}: ${code}`),
  });
  closeOnSignal(server);
  await server.listen({ host: config.HOST, port: config.PORT });
  console.log(`API: http://localhost:${server.server.address().port}`);
} catch (error) {
  console.error(`${error.message}\nThe API is not running, so the app works offline.`);
  process.exit(1);
}
