import {useEffect, useMemo, useState} from 'react';

type ReadResult<Value> =
  | {readonly status: 'loading'}
  | {readonly status: 'failed'; readonly retryRead: () => void}
  | {readonly status: 'loaded'; readonly value: Value};

/** Calls `readValue` whenever its identity changes, and ignores superseded calls. */
export function useAsyncRead<Value>(
  readValue: () => Promise<Value>,
): ReadResult<Value> {
  const [retryCount, setRetryCount] = useState(0);
  const request = useMemo(
    () => ({readValue, retryCount}),
    [readValue, retryCount],
  );
  const [response, setResponse] = useState<{
    request: typeof request;
    result: ReadResult<Value>;
  }>();

  useEffect(() => {
    let isCurrent = true;
    const setResult = (result: ReadResult<Value>): void => {
      if (isCurrent) {
        setResponse({request, result});
      }
    };
    const retryRead = (): void => setRetryCount(request.retryCount + 1);
    request.readValue().then(
      value => setResult({status: 'loaded', value}),
      () => setResult({status: 'failed', retryRead}),
    );
    return () => {
      isCurrent = false;
    };
  }, [request]);

  return response?.request === request ? response.result : {status: 'loading'};
}
