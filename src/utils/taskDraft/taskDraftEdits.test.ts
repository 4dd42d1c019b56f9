import { resolveTaskDraft } from './resolveTaskDraft';
import { emptyTaskChoices } from './TaskDraft';
import { dismissDeadline, pickAssignee, pickDeadline } from './taskDraftEdits';

const context = {
  now: Date.parse('2027-01-12T14:41:00Z'),
  timezone: 'Europe/Berlin',
  creatorId: 'ada',
  participants: [
    { id: 'ben', displayName: 'Ben Brooks' },
    { id: 'cleo', displayName: 'Cleo Chandra' },
  ],
};
const pickedUtc = '2027-02-01T11:00:00.000Z';
const fridayUtc = '2027-01-15T17:00:00.000Z';

function buildDraft(text, choices = {}) {
  return { ...emptyTaskChoices, text, mentions: [], ...choices };
}

describe('dismissDeadline', () => {
  it('lets a different phrase count afterwards', () => {
    const draft = dismissDeadline(buildDraft('Cancel standup on Monday'), context);

    expect(resolveTaskDraft({ ...draft, text: 'Cancel standup by Friday' }, context)).toMatchObject(
      {
        title: 'Cancel standup',
        deadlineUtc: fridayUtc,
      },
    );
  });

  it('returns to the picked deadline that the phrase had overridden', () => {
    const draft = buildDraft('Cancel standup on Monday', { deadlineUtc: pickedUtc });

    expect(resolveTaskDraft(dismissDeadline(draft, context), context)).toMatchObject({
      title: 'Cancel standup on Monday',
      deadlineUtc: pickedUtc,
    });
  });
});

describe('pickDeadline', () => {
  it('removes the typed phrase and keeps the further lines', () => {
    const draft = buildDraft('Draft brief by tomorrow 6pm\nTwo pages');

    expect(pickDeadline(draft, pickedUtc, context).text).toBe('Draft brief\nTwo pages');
  });

  it('keeps a dismissed phrase in the title', () => {
    const draft = dismissDeadline(buildDraft('Cancel standup on Monday'), context);

    expect(resolveTaskDraft(pickDeadline(draft, pickedUtc, context), context)).toMatchObject({
      title: 'Cancel standup on Monday',
      deadlineUtc: pickedUtc,
    });
  });
});

describe('pickAssignee', () => {
  it.each([
    ['@Ben, draft brief', 'cleo', { title: 'draft brief', watcherIds: [] }],
    ['@Ben draft brief', 'ben', { title: 'draft brief', watcherIds: [] }],
    ['Call @Ben back', 'cleo', { title: 'Call @Ben back', watcherIds: ['ben'] }],
    ['@Ben’s notes', 'cleo', { title: '@Ben’s notes', watcherIds: ['ben'] }],
  ])('turns %j, assigned to %s, into %j', (text, assigneeId, expected) => {
    const draft = pickAssignee(buildDraft(text), assigneeId, context);

    expect(resolveTaskDraft(draft, context)).toMatchObject({ ...expected, assigneeId });
  });

  it('takes precedence over the chat partner', () => {
    const directContext = { ...context, partnerId: 'ben' };
    const draft = pickAssignee(buildDraft('Draft brief'), 'ada', directContext);

    expect(resolveTaskDraft(draft, directContext).assigneeId).toBe('ada');
  });

  it('removes the new assignee from the watchers', () => {
    const draft = pickAssignee(buildDraft('Draft brief', { watcherIds: ['ben'] }), 'ben', context);

    expect(resolveTaskDraft(draft, context).watcherIds).toEqual([]);
  });
});
