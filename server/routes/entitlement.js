export async function registerEntitlementRoutes() {}
