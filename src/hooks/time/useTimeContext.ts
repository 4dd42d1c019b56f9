import { createContext } from 'react';

import type { TimeContext } from '@/utils/time/TimeContext';
import { useRequiredContext } from '@/utils/useRequiredContext';

export const CurrentTimeContext = createContext<TimeContext | null>(null);

/** Returns the profile's timezone and a `now` that advances once a minute. */
export function useTimeContext(): TimeContext {
  return useRequiredContext(CurrentTimeContext, 'CurrentTimeContext');
}
