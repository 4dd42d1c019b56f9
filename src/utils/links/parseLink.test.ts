import { parseLink } from './parseLink';

const taskId = '3f2b8c1e-9d4a-4e6f-8a1b-2c3d4e5f6a7b';

it.each([
  [`baton://tasks/${taskId}`, { type: 'task', taskId }],
  [` Baton://Tasks/${taskId.toUpperCase()}/?source=mail `, { type: 'task', taskId }],
  ['baton://invitations', { type: 'invitations' }],
  ['baton:///invitations/', { type: 'invitations' }],
  ['baton://sign-in?token=aB3_-x', { type: 'signIn', token: 'aB3_-x' }],
  ['baton://sign-in/?source=mail&token=aB3#top', { type: 'signIn', token: 'aB3' }],
])('parses %s', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});

it.each([
  'baton://tasks/42',
  'baton://sign-in',
  'baton://expo-development-client/?url=http%3A%2F%2Flocalhost',
  `https://example.com/tasks/${taskId}`,
])('ignores %s', (url) => {
  expect(parseLink(url)).toBeUndefined();
});
