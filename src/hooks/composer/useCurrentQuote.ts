import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { MessageQuote } from '@/services/api/generated';
import type { MessageHistory } from '@/services/cache/messageHistory';
import { queryKeys } from '@/services/cache/queryKeys';

/** Returns `quote`, or the cached message if that was edited or deleted after it was quoted. */
export function useCurrentQuote(conversationId: string, quote: MessageQuote): MessageQuote {
  const { data: message } = useQuery({
    queryKey: queryKeys.history(conversationId),
    queryFn: skipToken,
    select: useCallback(
      ({ messages }: MessageHistory) => messages.findLast(({ id }) => id === quote.id),
      [quote.id],
    ),
  });
  return message && message.updatedAt > quote.updatedAt ? message : quote;
}
