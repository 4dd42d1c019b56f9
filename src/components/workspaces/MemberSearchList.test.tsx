import { act, screen } from '@testing-library/react-native';

import { queryKeys } from '@/services/cache/queryKeys';

import { buildMember, workspaceId } from '../../../test/support/entityFactories';
import { tapControl } from '../../../test/support/interactions';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { MemberSearchList } from './MemberSearchList';

it('offers Retry when the first load of the members fails', async () => {
  const { services } = await renderInWorkspace(
    <MemberSearchList rowRole="button" onPress={jest.fn()} />,
  );
  await act(() => services.queryClient.resetQueries({ queryKey: queryKeys.members(workspaceId) }));
  await screen.findByText(/^We can’t reach the server/);
  jest
    .spyOn(services.api, 'listMembers')
    .mockResolvedValue({ data: { members: [buildMember('Cleo Chandra')] } });

  await tapControl('Retry');

  expect(await screen.findByText('Cleo Chandra')).toBeOnTheScreen();
});
