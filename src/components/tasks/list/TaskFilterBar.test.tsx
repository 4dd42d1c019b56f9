import { render, screen } from '@testing-library/react-native';

import { TaskFilterBar } from './TaskFilterBar';

jest.mock('@/hooks/tasks/useInitialTaskFilter');
jest.mock('@/hooks/workspaces/useCounts', () => ({
  useCounts: () => ({ sent: 0, received: 0, in_progress: 0, completed: 200, canceled: 0 }),
}));

it('does not announce a count at the server’s limit as exact', () => {
  render(<TaskFilterBar selectedFilter="sent" onSelect={jest.fn()} />);

  expect(screen.getByRole('radio', { name: 'Completed, 99+' })).toBeOnTheScreen();
});
