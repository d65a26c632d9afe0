import { MAX_LINE_COUNT, splitTitles, titleListSchema } from './pasted-lines';

test.each([
  [' ', []],
  ['1. Introduction\n', ['1. Introduction']],
  ['- Milk\r\n\r\n- [ ] Eggs\n3) Bread', ['Milk', 'Eggs', 'Bread']],
])('%j holds the titles %j', (text, expected) => {
  expect(splitTitles(text)).toEqual(expected);
});

test.each([
  ['Use 200 characters or fewer.', ['Milk', 'x'.repeat(201)]],
  ['Add 500 lines or fewer at a time.', Array(MAX_LINE_COUNT + 1).fill('Milk')],
])('a list is refused with "%s"', (message, titles) => {
  expect(titleListSchema.safeParse(titles).error.issues[0].message).toBe(message);
});
