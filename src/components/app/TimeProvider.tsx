import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useProfile } from '@/hooks/session/useProfile';
import { CurrentTimeContext } from '@/hooks/time/useTimeContext';
import { useDevice } from '@/services/device/DeviceContext';

const minuteMs = 60_000;

export function TimeProvider({ children }: PropsWithChildren): ReactElement {
  const { clock, lifecycle, localization } = useDevice();
  const { timezone } = useProfile();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    // The tick comes just after the full minute, when a deadline at that minute is overdue.
    const delayMs = minuteMs - (clock.getNow() % minuteMs) + 1;
    return clock.startTimer(() => setNow(clock.getNow()), delayMs);
  }, [clock, now]);

  useEffect(() => lifecycle.subscribe(() => setNow(clock.getNow())), [clock, lifecycle]);

  const timeContext = useMemo(
    () => ({ now, timezone, uses24HourClock: localization.uses24HourClock() }),
    [now, timezone, localization],
  );
  return <CurrentTimeContext value={timeContext}>{children}</CurrentTimeContext>;
}
