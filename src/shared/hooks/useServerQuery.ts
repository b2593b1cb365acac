import { useEffect, useState } from 'react';
import type { ApiClient } from '../../services/api/client';
import { getErrorCode } from '../../services/api/RequestError';
import type { ErrorCode } from '../../types';
import { useSyncClient } from './contexts';

type SendRequest<Data> = (api: ApiClient) => Promise<Data>;

interface Outcome<Data> {
  sendRequest: SendRequest<Data>;
  attemptIndex: number;
  data?: Data;
  errorCode?: ErrorCode;
}

/** Fetches data that the replica does not hold, again whenever sendRequest changes. While it loads, data and errorCode are undefined. */
export function useServerQuery<Data>(sendRequest: SendRequest<Data>) {
  const { api } = useSyncClient();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Data>>();
  useEffect(() => {
    let isCurrent = true;
    sendRequest(api)
      .then(
        data => ({ data }),
        error => ({ errorCode: getErrorCode(error) }),
      )
      .then(
        result =>
          isCurrent && setOutcome({ sendRequest, attemptIndex, ...result }),
      );
    return () => {
      isCurrent = false;
    };
  }, [api, sendRequest, attemptIndex]);
  const isSettled =
    outcome?.sendRequest === sendRequest &&
    outcome.attemptIndex === attemptIndex;
  return {
    data: isSettled ? outcome.data : undefined,
    errorCode: isSettled ? outcome.errorCode : undefined,
    retryRequest: () => setAttemptIndex(attemptIndex + 1),
  };
}
