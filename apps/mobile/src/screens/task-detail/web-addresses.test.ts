import { findWebAddresses } from './web-addresses';

test.each([
  ['Join at https://example.com/a?b=1#c.', ['https://example.com/a?b=1#c']],
  ['[Brief](https://example.com/brief), then write', ['https://example.com/brief']],
  ['(see http://example.com/Fern_(plant))', ['http://example.com/Fern_(plant)']],
  ['https://example.com\nhttps://example.com', ['https://example.com']],
  ['javascript:alert(1) file:///notes example.com https://', []],
])('%j contains %j', (text, expected) => {
  expect(findWebAddresses(text)).toEqual(expected);
});
