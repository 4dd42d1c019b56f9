import { waitFor } from '@testing-library/react-native';

import type { TestUser } from './apiFactories';
import { openTab, tapControl, typeText } from './interactions';

/** A day on which Berlin is at UTC+1, New York at UTC-5, and that is always in the future. */
export const futureDate = `${new Date().getFullYear() + 2}-01-13`;

export async function openTaskComposer() {
  await openTab('Tasks');
  await tapControl('New task');
}

export async function pickDateAndTime(timestamp: string) {
  await tapControl('Pick date and time');
  await typeText('Date and time', timestamp);
  await tapControl('Confirm date and time');
}

/** Waits until the server has exactly one unfinished task by `creator` with `title`. */
export function waitForSentTask({ api, workspaceId }: TestUser, title: string) {
  return waitFor(async () => {
    const { data } = await api.listTasks({ path: { workspaceId }, query: { filter: 'sent' } });
    const tasks = data.tasks.filter((task) => task.title === title);
    expect(tasks).toHaveLength(1);
    return tasks[0];
  });
}
