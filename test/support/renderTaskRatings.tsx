import { useState } from 'react';

import { RateSheet } from '@/components/ratings/RateSheet';
import { RatingUndoNotices } from '@/components/ratings/RatingUndoNotices';
import { TaskRating } from '@/components/ratings/TaskRating';
import { Button } from '@/components/ui/Button';
import { useTask } from '@/hooks/tasks/useTask';
import type { Task } from '@/services/api/generated';

import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { renderInWorkspace } from './renderInWorkspace';

function RatingControls({ taskId }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TaskRating task={useTask(taskId)} variant="row" />
      <Button label="Open sheet" onPress={() => setIsOpen(true)} />
      <RateSheet taskId={taskId} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

/** Renders the stars of each task, with a button that opens its Rate sheet. */
export async function renderTaskRatings(tasks: Task[], overrides: Partial<FakeDevice> = {}) {
  const fixture = await renderInWorkspace(
    <>
      {tasks.map(({ id }) => (
        <RatingControls key={id} taskId={id} />
      ))}
      <RatingUndoNotices />
    </>,
    { tasks, ...overrides },
  );
  const rateTask = jest.mocked(fixture.services.api.rateTask);
  return { ...fixture, getSentRatings: () => rateTask.mock.calls.map(([request]) => request.body) };
}
