/** `environment` holds the LLM_* variables that point the API at this server. */
export async function startFakeModelServer() {
  return { environment: {}, close: async () => {} };
}

export async function registerFakeModelRoutes() {}
