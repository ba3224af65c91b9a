import { emailFormSchema, extractCode } from '@/lib/sign-in-input';

it.each([' Ada@Example.com ', 'ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'ada@example.com\u00a0'])(
  'normalizes the address %j',
  (email) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email: 'ada@example.com' });
  },
);

it.each(['', 'ada', 'ada@example', 'ada@example,com', 'ada @example.com', 'ada@example..com'])(
  'rejects the address %j',
  (email) => {
    expect(emailFormSchema.safeParse({ email }).success).toBe(false);
  },
);

it.each([
  '0123 4567',
  '0123-4567\n',
  '０１２３４５６７',
  'Your code: 01234567. It expires in 15 minutes.',
])('extracts the code from %j', (text) => {
  expect(extractCode(text)).toBe('01234567');
});
