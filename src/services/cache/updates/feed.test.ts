import { createTestCache } from '../../../../test/support/createTestCache';
import { buildFeedItem, buildMessage, viewerId } from '../../../../test/support/entityFactories';
import { getRow } from '../tables';
import { storeFeedItems, updateMentionItem } from './feed';

function getItemAfterEdit(mentions) {
  const cache = createTestCache();
  const message = buildMessage(1, { body: 'Edited', mentions });
  const feedItem = buildFeedItem({ messageId: message.id, messageBody: 'Original' });
  storeFeedItems(cache, [feedItem]);
  updateMentionItem(cache, message);
  return getRow(cache.queryClient, 'feedItems', feedItem.id);
}

it('updates the text of an item whose mention an edit keeps', () => {
  expect(getItemAfterEdit([viewerId]).messageBody).toBe('Edited');
});

it('removes an item whose mention an edit removes', () => {
  expect(getItemAfterEdit([])).toBeUndefined();
});
