import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { TimeContext } from '@/utils/time/TimeContext';

export const CurrentTimeContext = createContext<TimeContext | null>(null);

/** Returns the profile's timezone and a `now` that advances once a minute. */
export function useTimeContext(): TimeContext {
  return useRequiredContext(CurrentTimeContext, 'CurrentTimeContext');
}
