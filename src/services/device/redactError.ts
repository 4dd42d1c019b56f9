const stackFramePattern = /^ {4}at .+(:\d+:\d+\)?|\(native\))$/;

/**
 * Returns an error with only the name and the stack frames of `thrownValue`. Any message can quote
 * user data (`JSON.parse` quotes its input) and no pattern recognizes chat text, so none is kept.
 */
export function redactError(thrownValue: unknown): Error {
  const { name, message, stack } =
    thrownValue instanceof Error ? thrownValue : new Error(typeof thrownValue);
  const stackFrames = (stack ?? '')
    .replace(`: ${message}`, '')
    .split('\n')
    .filter((line) => stackFramePattern.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...stackFrames].join('\n') });
}
