import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProgressListener } from '@/progress';

export type ProgressMutation<Result, Variables = void> = UseMutationResult<
  Result,
  Error,
  Variables
> & {
  /** From 0 to 1. */
  progress: number;
  /** True from the first progress report to the end of the task. */
  isProcessing: boolean;
};

/** A mutation for a long task over a file, which reports through `setProgress`. */
export function useProgressMutation<Result, Variables = void>(
  runTask: (
    variables: Variables,
    setProgress: ProgressListener,
  ) => Promise<Result>,
): ProgressMutation<Result, Variables> {
  const [progress, setProgress] = useState<number | null>(null);
  const mutation = useMutation({
    // The variables or the result can hold a whole file, so neither is cached.
    gcTime: 0,
    onMutate: () => setProgress(null),
    mutationFn: (variables: Variables) => runTask(variables, setProgress),
  });
  return {
    ...mutation,
    progress: progress ?? 0,
    isProcessing: mutation.isPending && progress !== null,
  };
}
