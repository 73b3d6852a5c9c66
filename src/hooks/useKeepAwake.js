import { useEffect, useId } from 'react';
import { useServices } from './useServices.js';

export function useKeepAwake(isEnabled = true) {
  const { keepAwake } = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activate(tag);
    return () => {
      keepAwake.deactivate(tag);
    };
  }, [isEnabled, keepAwake, tag]);
}
