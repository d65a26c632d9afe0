import { parsePayload } from './payload';
import { entitySchemas } from '../records';

const task = { title: 'Buy milk', createdAt: 1, updatedAt: 2 };

test('unknown fields are preserved', () => {
  expect(parsePayload('task', { ...task, location: 'shop' }).payload.location).toBe('shop');
});

test.each(Object.entries(entitySchemas))(
  'a null field of a %s can be omitted',
  (_entity, { shape }) => {
    const fieldNames = Object.keys(shape);
    const listFieldsReadAsNull = (input) =>
      fieldNames.filter((name) => shape[name].safeParse(input).data === null);
    expect(listFieldsReadAsNull(undefined)).toEqual(listFieldsReadAsNull(null));
  },
);

test('a title of 200 emoji is within the limit', () => {
  expect(parsePayload('task', { ...task, title: '🌿'.repeat(200) }).success).toBe(true);
});

test.each([
  [{ title: ' \0 ' }, 'title: Enter a title.'],
  [{ title: 'x'.repeat(201) }, 'title: Use 200 characters or fewer.'],
  [{ dueDate: '0000-01-01' }, 'dueDate: Choose a year from 1900 to 2999.'],
  [{ dueDate: '2027-02-30' }, 'dueDate: Enter a valid date.'],
  [{ dueTime: '24:00' }, 'dueTime: Enter a valid time.'],
])('%j is rejected with the name of the field', (fields, message) => {
  expect(parsePayload('task', { ...task, ...fields })).toEqual({ success: false, message });
});

test('a reminder with neither offsetMin nor fireAt is rejected', () => {
  const reminder = { taskId: crypto.randomUUID(), updatedAt: 1 };
  expect(parsePayload('reminder', reminder).success).toBe(false);
});

test('an unknown entity is rejected', () => {
  expect(parsePayload('constructor', task).success).toBe(false);
});
