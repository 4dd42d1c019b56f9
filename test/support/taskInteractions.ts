import { screen } from '@testing-library/react-native';

import type { Task } from '@/services/api/generated';

import type { TestUser } from './apiFactories';
import { openLink } from './interactions';
import { renderApp } from './renderApp';

/** Renders the app as `user`, and opens the task through its link. */
export async function renderTaskDetail(user: TestUser, task: Task) {
  const device = await renderApp(user);
  await openLink(device, `baton://tasks/${task.id}`);
  await screen.findByLabelText('Message');
  return device;
}
