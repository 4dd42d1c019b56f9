import { redactError } from './redactError';

const hermesFrames = [
  '    at parse (native)',
  '    at loadOutbox (address at index.android.bundle:1:20417)',
];

function createHermesError(message: string) {
  const error = new SyntaxError(message);
  error.stack = [`SyntaxError: ${message}`, ...hermesFrames].join('\n');
  return error;
}

it('replaces the message with the error name', () => {
  expect(redactError(createHermesError('ana@example.com')).message).toBe('SyntaxError');
});

it.each([
  ['one line', 'Unexpected token in "Salary review"'],
  ['several lines', 'Unexpected token in "Salary\nreview"'],
  ['a line that resembles a frame', 'Meet me\n    at the station 18:30:00'],
  ['no text', ''],
])('keeps only the frames of a stack whose message has %s', (_description, message) => {
  expect(redactError(createHermesError(message)).stack).toBe(
    ['SyntaxError', ...hermesFrames].join('\n'),
  );
});

it('drops the cause and custom properties', () => {
  const error = Object.assign(new Error('failed', { cause: 'secret' }), { token: 'secret' });

  expect(Object.getOwnPropertyNames(redactError(error)).sort()).toEqual([
    'message',
    'name',
    'stack',
  ]);
});

it('drops a thrown string', () => {
  const { message, stack } = redactError('ana@example.com');

  expect(`${message} ${stack}`).not.toContain('ana@example.com');
});
