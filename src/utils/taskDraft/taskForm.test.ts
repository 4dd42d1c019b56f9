import { emptyTaskChoices } from './TaskDraft';
import { removeFormerMembers, setFormTitle } from './taskForm';

const form = { ...emptyTaskChoices, title: '', description: 'Existing' };

it('moves the further lines of a pasted title before the description', () => {
  expect(setFormTitle(form, '\nDraft brief\r\nTwo pages\n')).toMatchObject({
    title: 'Draft brief',
    description: 'Two pages\nExisting',
  });
});

it('stops ignoring a phrase once it is deleted', () => {
  expect(
    setFormTitle({ ...form, ignoredPhrase: 'on Monday' }, 'Call on Mon').ignoredPhrase,
  ).toBeNull();
});

it('removes an assignee and a watcher who left the workspace', () => {
  const staleForm = { ...form, assigneeId: 'ben', watcherIds: ['cleo', 'dan'] };

  expect(removeFormerMembers(staleForm, (userId) => userId === 'cleo')).toMatchObject({
    assigneeId: null,
    watcherIds: ['cleo'],
  });
});
