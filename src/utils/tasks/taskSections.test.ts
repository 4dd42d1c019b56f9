import { buildTask } from '../../../test/support/entityFactories';
import { groupCompletedTasks } from './taskSections';

const unratedTask = buildTask();
const otherTask = buildTask();

describe('groupCompletedTasks', () => {
  it('lists the tasks to rate first, and only there', () => {
    const actual = groupCompletedTasks([unratedTask], [otherTask, unratedTask]);

    expect(actual).toEqual(['To rate', unratedTask, 'Other completed tasks', otherTask]);
  });

  it('adds no heading when nothing is left to rate', () => {
    expect(groupCompletedTasks([], [otherTask])).toEqual([otherTask]);
  });

  it('omits the second heading when every task is to be rated', () => {
    expect(groupCompletedTasks([unratedTask], [unratedTask])).toEqual(['To rate', unratedTask]);
  });
});
