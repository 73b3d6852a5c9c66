import { useState } from 'react';
import { SIGN_IN_CODE } from '../../domain/accountSchemas.js';
import { getMinutesBetween } from '../../domain/time.js';
import { useAppStore } from '../../hooks/useAppStore.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { getApiErrorCode } from '../../services/sync/apiErrors.js';
import { describeAccountError } from './describeAccountError.js';

/** The state of the code form. A complete code is submitted at once. */
export function useCodeVerification({ email, onVerified }) {
  const { clock } = useServices();
  const requestCode = useAppStore('accountStore', (state) => state.requestCode);
  const verifyCode = useAppStore('accountStore', (state) => state.verifyCode);
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(() => clock.now());
  const [failureCount, setFailureCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState(null);

  // The server gives one answer for every invalid code, so the reason is derived here.
  function describeInvalidCode(error) {
    if (getMinutesBetween(sentAt, clock.now()) >= SIGN_IN_CODE.lifetimeMinutes) {
      return 'That code has expired. Send a new one.';
    }
    if (failureCount + 1 >= SIGN_IN_CODE.maxAttemptCount) {
      return 'Too many tries with this code. Send a new one.';
    }
    return describeAccountError(error);
  }

  const verification = useAsyncAction(async (submittedCode) => {
    setErrorMessage(null);
    try {
      await onVerified(await verifyCode({ email, code: submittedCode }));
    } catch (error) {
      if (getApiErrorCode(error) !== 'invalid_code') {
        setErrorMessage(describeAccountError(error));
        return;
      }
      setErrorMessage(describeInvalidCode(error));
      setFailureCount(failureCount + 1);
      setCode('');
    }
  });

  const resending = useAsyncAction(async () => {
    setErrorMessage(null);
    try {
      await requestCode(email);
      setSentAt(clock.now());
      setFailureCount(0);
      setCode('');
    } catch (error) {
      setErrorMessage(describeAccountError(error));
    }
  });

  function changeCode(nextCode) {
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(null);
    if (nextCode.length === SIGN_IN_CODE.length) verification.run(nextCode);
  }

  return { code, sentAt, errorMessage, verification, resending, changeCode };
}
