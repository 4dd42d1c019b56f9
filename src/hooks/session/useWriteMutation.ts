import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { useDevice } from '@/services/device/DeviceContext';

export type Mutation<Variables = void, Result = void> = UseMutationResult<Result, Error, Variables>;

/**
 * A write that skips the outbox. Repeating a failed one with the same variables reuses its
 * `clientId`, so a write whose response was lost is not applied twice.
 */
export function useWriteMutation<Variables = void, Result = void>(
  sendWrite: (variables: Variables, query: { clientId: string }) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'>,
): Mutation<Variables, Result> {
  const { createUuid } = useDevice();
  const unconfirmedWriteRef = useRef<{ key: string; clientId: string }>(undefined);

  async function sendWithClientId(variables: Variables): Promise<Result> {
    const key = JSON.stringify([variables]);
    if (unconfirmedWriteRef.current?.key !== key) {
      unconfirmedWriteRef.current = { key, clientId: createUuid() };
    }
    const result = await sendWrite(variables, { clientId: unconfirmedWriteRef.current.clientId });
    unconfirmedWriteRef.current = undefined;
    return result;
  }

  return useMutation({ ...options, mutationFn: sendWithClientId });
}
