import { convertDraftToBody } from './messageBody';
import { resolveTypedMentions } from './resolveTypedMentions';

const participants = [
  { id: 'a', displayName: 'A' },
  { id: 'lena', displayName: 'Lena Fischer' },
  { id: 'jorg', displayName: 'Jörg Weiß' },
  { id: 'okafor', displayName: 'Tom Okafor' },
  { id: 'reed', displayName: 'Tom Reed' },
];

describe('resolveTypedMentions', () => {
  it.each([
    ['@A check this', '<@a> check this'],
    ['@Lena check this', '<@lena> check this'],
    ['Thanks @lena  fischer.', 'Thanks <@lena>.'],
    ['@Lena fish?', '<@lena> fish?'],
    ["(@jorg weiss) has @Lena's notes", "(<@jorg>) has <@lena>'s notes"],
    ['@Tom Reed, @Lena\nFischer', '<@reed>, <@lena>\nFischer'],
  ])('resolves %j to %j', (text, expected) => {
    const draft = resolveTypedMentions({ text, mentions: [] }, participants);
    expect(convertDraftToBody(draft)).toBe(expected);
  });

  it.each(['@Tom check', '@Len', '@Lenara', '@Lena-Marie', 'ops@lena', '@lena.dev', '@ Lena'])(
    'leaves %j as plain text',
    (text) => {
      expect(resolveTypedMentions({ text, mentions: [] }, participants).mentions).toEqual([]);
    },
  );

  it('orders typed and picked mentions by offset', () => {
    const draft = { text: '@Lena @Tom Reed', mentions: [{ userId: 'reed', start: 6, end: 15 }] };
    expect(convertDraftToBody(resolveTypedMentions(draft, participants))).toBe('<@lena> <@reed>');
  });
});
