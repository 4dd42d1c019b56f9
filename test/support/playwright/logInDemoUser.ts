import { createApi } from '@/services/api/createApi';

import demoUsers from '../../../dev/demo-users.json';
import type { TestUser } from '../apiFactories';

/** The part of a demo user's email before the `@`. */
export type DemoUserName = 'lena' | 'marcus' | 'priya' | 'tom' | 'yuki';

/** Returns a demo user in the workspace "Ops", for `openApp` and the API factories. */
export async function logInDemoUser(name: DemoUserName): Promise<TestUser> {
  const apiUrl = process.env.TEST_API_URL!;
  const demoUser = demoUsers.find(({ email }) => email.startsWith(`${name}@`))!;
  const { data: session } = await createApi(apiUrl).logIn({
    body: { email: demoUser.email, password: demoUser.password },
  });
  const api = createApi(apiUrl, { sessionToken: session.token, onSessionExpired: () => undefined });
  const { data: directory } = await api.listWorkspaces();
  const workspaceId = directory.workspaces.find((workspace) => workspace.name === 'Ops')!.id;
  return { ...demoUser, id: session.profile.id, session, api, apiUrl, workspaceId };
}
