import { useState } from 'react';

/** State that starts from paramValue and returns to it whenever navigation passes new params, as a dashboard tile does. */
export function useParamState<Value>(
  params: object | undefined,
  paramValue: Value,
): [Value, (value: Value) => void] {
  const [choice, setChoice] = useState({ params, value: paramValue });
  return [
    choice.params === params ? choice.value : paramValue,
    value => setChoice({ params, value }),
  ];
}
