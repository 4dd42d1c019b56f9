import { randomUUID } from 'node:crypto';

import axios from 'axios';

import { createApi } from '../../src/services/api/createApi';
import type { BatonApi, Session, TaskAction, TaskRequest } from '../../src/services/api/generated';

// Factories that arrange data through the real API, for Jest and Playwright alike.

export interface TestUser {
  id: string;
  displayName: string;
  email: string;
  password: string;
  timezone: string;
  session: Session;
  api: BatonApi;
  apiUrl: string;
  /** The workspace that the user joined last. */
  workspaceId: string;
}

/** Returns the query string of a new write. */
export function createWriteQuery() {
  return { clientId: randomUUID() };
}

export function createEmail(name = 'user') {
  return `${name}-${randomUUID().slice(0, 8)}@example.com`;
}

export async function createTestUser({
  displayName = 'Ada Adler',
  timezone = 'Europe/Berlin',
  email = createEmail(),
  apiUrl = process.env.TEST_API_URL!,
} = {}): Promise<TestUser> {
  const password = randomUUID();
  const { data: session } = await createApi(apiUrl).signUp({
    body: { displayName, email, password, timezone },
  });
  const api = createApi(apiUrl, { sessionToken: session.token, onSessionExpired: () => undefined });
  return {
    id: session.profile.id,
    displayName,
    email,
    password,
    timezone,
    session,
    api,
    apiUrl,
    workspaceId: '',
  };
}

async function getLatestEmailText(email: string, apiUrl = process.env.TEST_API_URL!) {
  const { data } = await axios.get<{ text: string }[]>(`${apiUrl}/dev/emails`, {
    params: { to: email },
  });
  return data.at(-1)?.text ?? '';
}

export async function getEmailedCode(email: string, apiUrl?: string) {
  return /(?<![\w-])\d{6}(?![\w-])/.exec(await getLatestEmailText(email, apiUrl))![0];
}

/** Returns the URL that the page behind the newest emailed magic link hands to the app. */
export async function getEmailedLink(email: string) {
  return `baton://sign-in?${/token=\w+/.exec(await getLatestEmailText(email))![0]}`;
}

export async function createSignInLink(email: string) {
  await createApi(process.env.TEST_API_URL!).requestMagicLink({ body: { email } });
  return getEmailedLink(email);
}

export async function verifyEmail({ api, email, apiUrl }: TestUser) {
  await api.requestMagicLink({ body: { email } });
  await api.verifyEmail({
    query: createWriteQuery(),
    body: { code: await getEmailedCode(email, apiUrl) },
  });
}

export async function createWorkspace(admin: TestUser, name = 'Ops') {
  const { data } = await admin.api.createWorkspace({ query: createWriteQuery(), body: { name } });
  admin.workspaceId = data.id;
  return data;
}

export async function inviteUser({ api, workspaceId }: TestUser, email: string) {
  const { data } = await api.createInvitations({
    path: { workspaceId },
    query: createWriteQuery(),
    body: { emails: [email] },
  });
  return data.invitations[0]!;
}

export async function addMember(admin: TestUser, user: TestUser) {
  await verifyEmail(user);
  const invitation = await inviteUser(admin, user.email);
  await user.api.acceptInvitation({
    path: { invitationId: invitation.id },
    query: createWriteQuery(),
  });
  user.workspaceId = admin.workspaceId;
  return user;
}

/** Creates the workspace "Ops" with Ada (admin, Berlin), Ben (New York) and Cleo (Kolkata). */
export async function createTeam(apiUrl?: string) {
  const [ada, ben, cleo] = await Promise.all([
    createTestUser({ apiUrl, displayName: 'Ada Adler', timezone: 'Europe/Berlin' }),
    createTestUser({ apiUrl, displayName: 'Ben Brooks', timezone: 'America/New_York' }),
    createTestUser({ apiUrl, displayName: 'Cleo Chandra', timezone: 'Asia/Kolkata' }),
  ]);
  const { id: workspaceId } = await createWorkspace(ada);
  await Promise.all([addMember(ada, ben), addMember(ada, cleo)]);
  return { workspaceId, ada, ben, cleo };
}

export async function createTask(
  creator: TestUser,
  assignee: TestUser,
  fields: Partial<TaskRequest> = {},
) {
  const { data } = await creator.api.createTask({
    path: { workspaceId: creator.workspaceId },
    query: createWriteQuery(),
    body: {
      id: randomUUID(),
      conversationId: randomUUID(),
      title: 'Draft brief',
      assigneeId: assignee.id,
      ...fields,
    },
  });
  return data.task!;
}

export async function performTaskAction(actor: TestUser, taskId: string, action: TaskAction) {
  const { data } = await actor.api.performTaskAction({
    path: { taskId },
    query: createWriteQuery(),
    body: action,
  });
  return data.task!;
}

export async function getTask(viewer: TestUser, taskId: string) {
  return (await viewer.api.getTask({ path: { taskId } })).data;
}

export async function createDirectChat({ api, workspaceId }: TestUser, partner: TestUser) {
  const { data } = await api.createDirectConversation({
    path: { workspaceId },
    query: createWriteQuery(),
    body: { userId: partner.id },
  });
  return data.conversation;
}

export async function createGroup(
  { api, workspaceId }: TestUser,
  members: TestUser[],
  name = 'Launch team',
) {
  const { data } = await api.createGroupConversation({
    path: { workspaceId },
    query: createWriteQuery(),
    body: { id: randomUUID(), name, userIds: members.map((member) => member.id) },
  });
  return data.state!.conversation;
}

export async function sendMessage(sender: TestUser, conversationId: string, body: string) {
  const { data } = await sender.api.sendMessage({
    path: { conversationId },
    query: createWriteQuery(),
    body: { id: randomUUID(), body },
  });
  return data;
}

export async function listMessages(viewer: TestUser, conversationId: string) {
  return (await viewer.api.listMessages({ path: { conversationId } })).data.messages;
}
