import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { conversationId } from '../../../test/support/entityFactories';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { RefusalNotices } from './RefusalNotices';

const reason = 'You no longer have access to this chat or task.';

/** `type` names both a command and its API method. */
async function refuseCommand(type) {
  const { services } = await renderInWorkspace(<RefusalNotices />);
  const response = { status: 403, data: { code: 'not_participant' } };
  jest
    .spyOn(services.api, type)
    .mockRejectedValue(new AxiosError('refused', undefined, undefined, undefined, response));

  await act(async () => services.outbox.enqueueCommand({ type, conversationId }));
  await waitFor(() => expect(services.outbox.store.getState().entries).toEqual([]));
}

it('shows the reason for a refused change', async () => {
  await refuseCommand('addWatchers');

  expect(screen.getByText(reason)).toBeOnTheScreen();
});

it('shows nothing for a refused read marker', async () => {
  await refuseCommand('markConversationRead');

  expect(screen.queryByText(reason)).toBeNull();
});
