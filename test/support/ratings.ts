import type { RatingRequest } from '../../src/services/api/generated';
import { createTask, createWriteQuery, performTaskAction, type TestUser } from './apiFactories';

export async function createCompletedTask(...parameters: Parameters<typeof createTask>) {
  const [, assignee] = parameters;
  const task = await createTask(...parameters);
  return performTaskAction(assignee, task.id, { type: 'complete' });
}

export async function rateTask(creator: TestUser, taskId: string, rating: RatingRequest) {
  await creator.api.rateTask({ path: { taskId }, query: createWriteQuery(), body: rating });
}
