import { codeSchema, displayNameSchema, emailSchema } from './credentials';

test.each([
  [' Name+tab@Example.COM\n', 'name+tab@example.com'],
  ["o'neil@mail.example.co.uk", "o'neil@mail.example.co.uk"],
  ['name@example', undefined],
  ['one@example.com, two@example.com', undefined],
  ['name@example.com\nBcc: other@example.com', undefined],
  [`${'a'.repeat(250)}@example.com`, undefined],
])('the address %j reads as %j', (typed, clean) => {
  expect(emailSchema.safeParse(typed).data).toBe(clean);
});

test.each([
  ['0123 4567', '01234567'],
  ['0123–4567\n', '01234567'],
  ['Your Tonequilt code is 0123 4567', '01234567'],
  ['123 4567', undefined],
])('the code %j reads as %j', (typed, clean) => {
  expect(codeSchema.safeParse(typed).data).toBe(clean);
});

test.each([
  ['  Slow \n hand ', 'Slow hand'],
  [' x ', undefined],
  ['x'.repeat(31), undefined],
])('the name %j reads as %j', (typed, clean) => {
  expect(displayNameSchema.safeParse(typed).data).toBe(clean);
});
