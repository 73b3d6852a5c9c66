import { useEffect, useReducer, useState } from 'react';
import { loadStores, startStores } from '../store/createStores.js';

/** Loads the stores and keeps them started. `status` is 'loading', 'ready' or 'failed'. */
export function useStartup({ services, stores }) {
  const [status, setStatus] = useState('loading');
  const [attemptCount, retry] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    loadStores({ services, stores }).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [services, stores, attemptCount]);

  useEffect(() => (status === 'ready' ? startStores(stores) : undefined), [status, stores]);

  return { status, retry };
}
