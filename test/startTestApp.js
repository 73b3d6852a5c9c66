import { createFakeServices } from '../dev/createFakeServices.js';
import { createFakeClock } from '../dev/fakeDevice.js';
import { seedDatabase } from '../dev/seedDatabase.js';
import { createStores, loadStores, startStores } from '../src/store/createStores.js';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

/**
 * Starts every store on fake services, with a fake clock at `now`. `seed` holds `settings` and
 * records by collection. Pass an earlier app's `keyValueStorage` to simulate a relaunch.
 */
export async function startTestApp({ now = '2026-01-09T13:58', seed, ...overrides } = {}) {
  const services = createFakeServices({ clock: createFakeClock(now), ...overrides });
  if (seed) {
    await services.database.open();
    await seedDatabase(services, seed);
  }
  const stores = createStores(services);
  await loadStores({ services, stores });
  stopFunctions.push(startStores(stores));
  return { services, stores };
}
