import { screen } from '@testing-library/react-native';

import { buildMessage } from '../../../../test/support/entityFactories';
import { renderConversation } from '../../../../test/support/renderConversation';

/** A browser displays such a string, but React Native reports it as an error. */
function listStringsOutsideText() {
  return screen.root
    .findAll((node) => node.type === 'View')
    .flatMap((view) => listOwnStrings(view));
}

/** Descends through components, but not into other native views. */
function listOwnStrings(node) {
  return node.children.flatMap((child) => {
    if (typeof child === 'string') {
      return [child];
    }
    return typeof child.type === 'string' ? [] : listOwnStrings(child);
  });
}

it.each([
  ['video', 'video/mp4', 'Play video'],
  ['voice', 'audio/mp4', 'Play voice message'],
  ['file', 'image/jpeg', 'View photo'],
  ['file', 'application/pdf', 'Open Report'],
])('renders no string outside <Text> for kind=%s mime=%s', async (kind, mime, label) => {
  const attachment = { id: 'attachment', fileName: 'Report', mime, sizeBytes: 20_000_000 };
  await renderConversation({ messages: [buildMessage(1, { kind, body: undefined, attachment })] });
  await screen.findByLabelText(label);

  expect(listStringsOutsideText()).toEqual([]);
});
