import { convertBodyToDraft, convertBodyToPlainText, convertDraftToBody } from './messageBody';

const userId = '0b9f6c1e-52a4-4c0e-9d55-3f1a7e2b8c10';
const getDisplayName = (id) => (id === userId ? 'Lena Fischer' : undefined);

describe('message body conversion', () => {
  const body = `🎉 <@${userId}> check`;
  const draft = { text: '🎉 @Lena Fischer check', mentions: [{ userId, start: 3, end: 16 }] };

  it('stores a mention as a user id', () => {
    expect(convertDraftToBody(draft)).toBe(body);
  });

  it('trims the body', () => {
    expect(convertDraftToBody({ text: ' Hi\n', mentions: [] })).toBe('Hi');
  });

  it('restores the draft for editing', () => {
    expect(convertBodyToDraft(body, getDisplayName)).toEqual(draft);
  });

  it('shows no id for an unknown user', () => {
    expect(convertBodyToPlainText(body, () => undefined)).toBe('🎉 @Unknown user check');
  });

  it('keeps a token without a UUID as text', () => {
    expect(convertBodyToPlainText('Write <@name>', getDisplayName)).toBe('Write <@name>');
  });
});
