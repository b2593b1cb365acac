import { createContext, useContext, useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

type InputRef = RefObject<TextInput | null>;

/** The mounted text inputs of a form. */
export const FocusChainContext = createContext<Set<InputRef> | null>(null);

function measureInput(
  input: TextInput,
): Promise<{ input: TextInput; x: number; y: number }> {
  return new Promise(resolve =>
    input.measureInWindow((x, y) => resolve({ input, x, y })),
  );
}

/** Adds inputRef to its form, and returns a function that focuses the next input in reading order. */
export function useFocusChain(inputRef: InputRef): () => Promise<void> {
  const inputRefs = useContext(FocusChainContext);
  useEffect(() => {
    inputRefs?.add(inputRef);
    return () => {
      inputRefs?.delete(inputRef);
    };
  }, [inputRefs, inputRef]);
  return async () => {
    const positions = await Promise.all(
      [...(inputRefs ?? [])].flatMap(({ current }) =>
        current ? measureInput(current) : [],
      ),
    );
    positions.sort(
      (first, second) => Math.round(first.y - second.y) || first.x - second.x,
    );
    const nextInput =
      positions[
        positions.findIndex(({ input }) => input === inputRef.current) + 1
      ]?.input;
    if (nextInput) {
      nextInput.focus();
    } else {
      inputRef.current?.blur();
    }
  };
}
