import { formatSystemEvent } from './formatSystemEvent';

const viewer = {
  userId: 'Ben',
  getDisplayName: (userId) => `${userId} Example`,
  timeContext: {
    now: Date.parse('2027-01-12T12:00Z'),
    timezone: 'America/New_York',
    uses24HourClock: true,
  },
};

it.each([
  ['Ada assigned a task to you', 'Ada', { type: 'task_card', userIds: ['Ben'] }],
  ['You assigned this task to Ada', 'Ben', { type: 'task_assigned', userIds: ['Ada'] }],
  ['You assigned this task to yourself', 'Ben', { type: 'task_assigned', userIds: ['Ben'] }],
  ['Ada reassigned this task to themselves', 'Ada', { type: 'task_reassigned', userIds: ['Ada'] }],
  ['Ada accepted this task', 'Ada', { type: 'task_accepted' }],
  ['You set progress to 0%', 'Ben', { type: 'task_progress_changed', progress: 0 }],
  ['Ada completed this task', 'Ada', { type: 'task_completed' }],
  ['Ada declined this task: “On leave”', 'Ada', { type: 'task_declined', text: 'On leave' }],
  ['Ada canceled this task', 'Ada', { type: 'task_canceled' }],
  ['Ada renamed this task to “Brief”', 'Ada', { type: 'task_renamed', text: 'Brief' }],
  ['Ada changed the description', 'Ada', { type: 'task_description_changed' }],
  [
    'Ada set the deadline to 13 Jan, 12:00',
    'Ada',
    { type: 'task_deadline_changed', deadlineUtc: '2027-01-13T17:00:00.000Z' },
  ],
  ['Ada removed the deadline', 'Ada', { type: 'task_deadline_changed' }],
  [
    'This task was declined because Cleo left the workspace',
    'Ada',
    { type: 'task_assignee_removed', userIds: ['Cleo'] },
  ],
  ['Ada added you as a watcher', 'Ada', { type: 'watchers_added', userIds: ['Ben'] }],
  [
    'Ada added you and Cleo as watchers',
    'Ada',
    { type: 'watchers_added', userIds: ['Cleo', 'Ben'] },
  ],
  ['Ada removed Cleo as a watcher', 'Ada', { type: 'watcher_removed', userIds: ['Cleo'] }],
  ['Cleo stopped watching', 'Cleo', { type: 'watcher_removed', userIds: ['Cleo'] }],
  ['You created the group “Launch”', 'Ben', { type: 'group_created', text: 'Launch' }],
  ['Ada renamed the group to “Launch”', 'Ada', { type: 'group_renamed', text: 'Launch' }],
  [
    'Ada added you, Cleo, Dan and 2 others',
    'Ada',
    { type: 'participants_added', userIds: ['Cleo', 'Dan', 'Eve', 'Finn', 'Ben'] },
  ],
  ['Ada removed Cleo', 'Ada', { type: 'participant_removed', userIds: ['Cleo'] }],
  ['Cleo left', 'Cleo', { type: 'participant_removed', userIds: ['Cleo'] }],
])('formats: %s', (expected, actorId, event) => {
  expect(formatSystemEvent(event, actorId, viewer)).toBe(expected);
});
