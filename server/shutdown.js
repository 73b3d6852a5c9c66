/** On SIGINT or SIGTERM, stops accepting connections and lets requests in progress finish. */
export function closeOnSignal(server) {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close());
  }
}
