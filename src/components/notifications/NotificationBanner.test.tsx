import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { conversationId, partnerId, workspaceId } from '../../../test/support/entityFactories';
import { tapControl } from '../../../test/support/interactions';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { NotificationBanner } from './NotificationBanner';

const notification = {
  title: 'Ben Brooks',
  body: 'Morning!',
  data: { workspaceId, conversationId, actorId: partnerId },
};

async function renderBanner(overrides?) {
  const fixture = await renderInWorkspace(<NotificationBanner />, overrides);
  await fixture.advanceClock(0);
  const { socket, api } = fixture.services;
  return {
    ...fixture,
    receiveNotification: (fields?) =>
      act(async () => socket.receiveEvent('notification:new', { ...notification, ...fields })),
    getRegistrations: () => api.registerPushToken.mock.calls.map(([request]) => request.body),
  };
}

function queryBanner() {
  return screen.queryByRole('button', { name: /^Notification/ });
}

it('registers the same installation id after a restart', async () => {
  const { device, services, getRegistrations } = await renderBanner();
  screen.unmount();
  services.stop();

  const restartedApp = await renderBanner({ storage: device.storage });

  expect(getRegistrations()).toEqual([{ token: expect.any(String), platform: 'ios' }]);
  expect(restartedApp.getRegistrations()).toEqual(getRegistrations());
});

it('announces a notification', async () => {
  const { receiveNotification } = await renderBanner();

  await receiveNotification();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Notification: Ben Brooks. Morning!',
  );
});

it('names the workspace if it is not the open one', async () => {
  const { receiveNotification } = await renderBanner();

  await receiveNotification({ data: { workspaceId: 'otherWorkspace', conversationId } });

  expect(queryBanner()).toHaveAccessibleName('Notification from Field team: Ben Brooks. Morning!');
});

it.each([
  [5000, false],
  [20_000, true],
])('hides after %d ms when the screen reader state is %s', async (durationMs, isEnabled) => {
  const screenReader = { isEnabled: () => isEnabled };
  const { receiveNotification, advanceClock } = await renderBanner({ screenReader });
  await receiveNotification();

  await advanceClock(durationMs - 1);
  expect(queryBanner()).toBeOnTheScreen();
  await advanceClock(1);

  expect(queryBanner()).toBeNull();
});

it('gives a newer notification the full duration', async () => {
  const { receiveNotification, advanceClock } = await renderBanner();
  await receiveNotification();
  await advanceClock(4000);

  await receiveNotification({ body: 'Lunch?' });
  await advanceClock(4000);

  expect(queryBanner()).toHaveAccessibleName('Notification: Ben Brooks. Lunch?');
});

it('hides for its close button', async () => {
  const { receiveNotification } = await renderBanner();
  await receiveNotification();

  await tapControl('Close notification');

  expect(queryBanner()).toBeNull();
});

it('drops a notification that arrives in the background', async () => {
  const { device, receiveNotification } = await renderBanner();
  await act(async () => device.lifecycle.setForeground(false));

  await receiveNotification();

  expect(queryBanner()).toBeNull();
});
