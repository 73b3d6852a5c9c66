export async function registerChatRoutes() {}
