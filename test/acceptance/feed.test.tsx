import { screen, waitFor } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createTask, createTeam, listMessages } from '../support/apiFactories';
import { tapControl, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('check 11: a mention makes a feed item that opens at its message', async () => {
  const { ada, ben } = await createTeam();
  const task = await createTask(ada, ben);
  await renderApp(ben);
  await tapControl(/^Ada assigned you: Draft brief/);
  await typeText('Message', '@Ada check this');
  await tapControl('Send');
  await waitFor(async () =>
    expect((await listMessages(ada, task.conversationId)).at(-1)?.mentions).toEqual([ada.id]),
  );
  screen.unmount();

  await renderApp(ada, { clock: createFakeClock(Date.now()) });
  await tapControl(/^Ben mentioned you: Draft brief, @Ada Adler check this/);

  expect(await screen.findByTestId('highlighted-message')).toHaveTextContent(
    /@Ada Adler check this/,
  );
});
