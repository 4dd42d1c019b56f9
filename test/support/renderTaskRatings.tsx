import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { useState } from 'react';

import { TimeProvider } from '@/components/app/TimeProvider';
import { WorkspaceProvider } from '@/components/app/WorkspaceProvider';
import { RateSheet } from '@/components/ratings/RateSheet';
import { RatingUndoNotices } from '@/components/ratings/RatingUndoNotices';
import { TaskRating } from '@/components/ratings/TaskRating';
import { Button } from '@/components/ui/Button';
import { UserServicesContext } from '@/hooks/session/useUserServices';
import { useTask } from '@/hooks/tasks/useTask';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import type { Task } from '@/services/api/generated';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import { DeviceContext } from '@/services/device/DeviceContext';
import { startUserServices } from '@/services/session/userServices';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeDevice, type FakeDevice } from '../../dev/fakes/createFakeDevice';
import { getTimestamp, partnerId, viewerId, workspaceId } from './entityFactories';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stopServices) => stopServices()));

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

/** Renders the stars and the Rate sheet of each task on a real outbox, whose requests stay open. */
export async function renderTaskRatings(tasks: Task[], overrides: Partial<FakeDevice> = {}) {
  const clock = createFakeClock(getTimestamp(0));
  const device = createFakeDevice({ clock, ...overrides });
  const session = { token: 'token', profile: { id: viewerId, timezone: 'Europe/Berlin' } };
  const services = await startUserServices(device, session, jest.fn());
  stopFunctions.push(services.stop);
  const rateTask = jest.spyOn(services.api, 'rateTask').mockReturnValue(new Promise(jest.fn()));
  const members = [{ userId: partnerId, displayName: 'Ben Brooks' }];
  applyServerEvent(services, { type: 'members:loaded', payload: { workspaceId, members } });
  applyServerEvent(services, { type: 'tasks:loaded', payload: tasks });

  render(
    <DeviceContext value={device}>
      <UserServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <TimeProvider>
            <WorkspaceProvider workspaceId={workspaceId}>
              <NavigationRoot>
                {tasks.map(({ id }) => (
                  <RatingControls key={id} taskId={id} />
                ))}
                <RatingUndoNotices />
              </NavigationRoot>
            </WorkspaceProvider>
          </TimeProvider>
        </QueryClientProvider>
      </UserServicesContext>
    </DeviceContext>,
  );
  return {
    device,
    services,
    advanceClock: (durationMs: number) => act(async () => clock.advance(durationMs)),
    getSentRatings: () => rateTask.mock.calls.map(([request]) => request.body),
  };
}
