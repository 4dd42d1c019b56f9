import type { NotificationTarget } from '@/services/api/generated';

/** What a `baton://` URL or a tapped notification asks the app to open. */
export type AppLink =
  | { type: 'signIn'; token: string }
  | { type: 'invitations' }
  | { type: 'task'; taskId: string }
  | { type: 'target'; target: NotificationTarget };

const linkPattern = /^baton:\/\/\/?([^?#]*?)\/?(?:\?([^#]*))?(?:#.*)?$/i;
const taskPathPattern = /^tasks\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;
const tokenParameterPattern = /(?:^|&)token=([\w-]+)/;

/** Returns undefined for any other URL, such as the one that launches a development build. */
export function parseLink(url: string): AppLink | undefined {
  const [, rawPath = '', query = ''] = linkPattern.exec(url.trim()) ?? [];
  const path = rawPath.toLowerCase();
  if (path === 'sign-in') {
    const token = tokenParameterPattern.exec(query)?.[1];
    return token ? { type: 'signIn', token } : undefined;
  }
  if (path === 'invitations') {
    return { type: 'invitations' };
  }
  const taskId = taskPathPattern.exec(path)?.[1];
  return taskId ? { type: 'task', taskId } : undefined;
}
