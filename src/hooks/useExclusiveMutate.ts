import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/**
 * Returns a `mutate` that ignores calls until the outcome of the previous one is on screen.
 * `isPending` alone would lag behind the second tap of a double tap.
 */
export function useExclusiveMutate<Result, Variables>({
  mutate,
  isPending,
  submittedAt,
}: UseMutationResult<Result, Error, Variables>): (variables: Variables) => void {
  const isRunning = useRef(false);
  useEffect(() => {
    if (!isPending) isRunning.current = false;
  }, [isPending, submittedAt]);

  return (variables) => {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(variables);
  };
}
