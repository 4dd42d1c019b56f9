/** What every displayed time depends on. */
export interface TimeContext {
  /** Epoch milliseconds. */
  now: number;
  /** The IANA name of the viewer's profile timezone, which may differ from the device's. */
  timezone: string;
  uses24HourClock: boolean;
}
