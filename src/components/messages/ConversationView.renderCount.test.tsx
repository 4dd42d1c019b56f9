import { screen } from '@testing-library/react-native';

import {
  buildMessage,
  conversationId,
  partnerId,
  viewerId,
} from '../../../test/support/entityFactories';
import { typeText } from '../../../test/support/interactions';
import { renderConversation } from '../../../test/support/renderConversation';
import { ModeButton } from '../composer/ModeButton';
import { Timestamp } from './MessageRow/Timestamp';

// The timestamp is a row's innermost component, so it renders whenever any part above it does.
jest.mock('./MessageRow/Timestamp', () => {
  const actual = jest.requireActual('./MessageRow/Timestamp');
  return { ...actual, Timestamp: jest.fn(actual.Timestamp) };
});

jest.mock('../composer/ModeButton', () => ({
  ModeButton: jest.fn(jest.requireActual('../composer/ModeButton').ModeButton),
}));

const timestampMock = jest.mocked(Timestamp);
const messages = Array.from({ length: 10_000 }, (_, index) =>
  buildMessage(index + 1, { senderId: index % 3 === 0 ? viewerId : partnerId }),
);

async function renderLongConversation() {
  const conversation = await renderConversation({ messages });
  // This row is above the viewport, so it mounts after the first frame.
  await screen.findByText('9980');
  await conversation.receiveEvent('message:new', buildMessage(10_001));
  await screen.findByText('10001');
  timestampMock.mockClear();
  return conversation;
}

function getRenderedBodies() {
  return timestampMock.mock.calls.map(([props]) => props.message.body).sort();
}

it('renders no message row for a keystroke', async () => {
  await renderLongConversation();
  await typeText('Message', 'H');
  expect(screen.getByLabelText('Send')).toBeEnabled();
  expect(getRenderedBodies()).toEqual([]);
});

it('renders no message row when someone starts typing', async () => {
  const { receiveEvent } = await renderLongConversation();
  await receiveEvent('typing', { conversationId, userId: partnerId });
  await screen.findByText('typing…');
  expect(getRenderedBodies()).toEqual([]);
});

it('renders two message rows for an incoming message', async () => {
  const { receiveEvent } = await renderLongConversation();
  await receiveEvent('message:new', buildMessage(10_002));
  await screen.findByText('10002');
  expect(getRenderedBodies()).toEqual(['10001', '10002']);
});

it('does not render the composer for an incoming message', async () => {
  const { receiveEvent } = await renderLongConversation();
  jest.mocked(ModeButton).mockClear();
  await receiveEvent('message:new', buildMessage(10_002));
  await screen.findByText('10002');
  expect(ModeButton).not.toHaveBeenCalled();
});
