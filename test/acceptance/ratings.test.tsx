import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createTeam, getTask } from '../support/apiFactories';
import { tapControl, typeText } from '../support/interactions';
import { createCompletedTask } from '../support/ratings';
import { renderApp } from '../support/renderApp';

async function openCompletedTask() {
  const { ada, ben } = await createTeam();
  const task = await createCompletedTask(ada, ben);
  const clock = createFakeClock(Date.now());
  await renderApp(ada, { clock });
  await tapControl(/^Ben completed: Draft brief/);
  await screen.findByText('Rate this work');
  return { clock, getSavedRating: async () => (await getTask(ben, task.id)).rating };
}

async function expectReadOnlySheet() {
  await tapControl('Task options');
  await tapControl('View rating');
  expect(await screen.findByText('You rated Ben’s work')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rated 4 stars, Very good')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
  expect(screen.queryByLabelText('Comment')).toBeNull();
}

it('check 7: a one-tap rating is saved, and the Rate sheet then shows it read-only', async () => {
  const { clock, getSavedRating } = await openCompletedTask();

  await tapControl('4 stars, Very good', 'radio');
  await act(async () => clock.advance(5000));

  await waitFor(async () => expect(await getSavedRating()).toMatchObject({ stars: 4 }));
  await expectReadOnlySheet();
});

it('check 7: a rating from the Rate sheet is saved, and the sheet reopens read-only', async () => {
  const { getSavedRating } = await openCompletedTask();

  await tapControl('Task options');
  await tapControl('Rate');
  await typeText('Comment', 'Clear numbers.');
  await tapControl('4 stars, Very good', 'radio');
  await tapControl('Send rating');

  await waitFor(async () =>
    expect(await getSavedRating()).toMatchObject({ stars: 4, comment: 'Clear numbers.' }),
  );
  await expectReadOnlySheet();
});
