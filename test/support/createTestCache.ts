import { createQueryClient } from '@/services/cache/createQueryClient';
import { createEmitter } from '@/utils/createEmitter';

import { buildConversation, buildSummary, viewerId } from './entityFactories';

const queryClients = [];

afterEach(() => queryClients.splice(0).forEach((queryClient) => queryClient.clear()));

/** Returns an empty cache whose API methods are Jest mocks. */
export function createTestCache() {
  const queryClient = createQueryClient();
  queryClients.push(queryClient);
  const state = { conversation: buildConversation(), summary: buildSummary() };
  const api = {
    getConversation: jest.fn().mockResolvedValue({ data: state }),
    listMessages: jest.fn(),
    listChanges: jest.fn(),
  };
  return { userId: viewerId, queryClient, api, purges: createEmitter() };
}
