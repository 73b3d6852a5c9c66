const IDLE_CONNECTION_CHECK_MS = 100;

/** On SIGINT or SIGTERM, stops accepting connections and lets requests in progress finish. */
export function closeOnSignal(server) {
  async function closeServer() {
    // close() ends only the connections that are idle at that moment. One that was serving a
    // request would otherwise delay the exit until its keep-alive timeout.
    const timer = setInterval(() => server.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
    await server.close();
    clearInterval(timer);
  }

  process.once('SIGINT', closeServer);
  process.once('SIGTERM', closeServer);
}
