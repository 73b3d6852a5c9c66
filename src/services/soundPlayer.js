export const createSoundPlayer = () => new Proxy({}, { get: () => () => () => {} });
