import { IMPORT_OPTIONS } from '@test/import/read';

import { CSV_HEADER, formatCsvRows } from './tasks-csv';
import { readImport } from '../import';

const BLANK_TASK = {
  title: 'Task',
  dueDate: null,
  dueTime: null,
  priority: 'none',
  categoryName: null,
  status: 'open',
  notes: '',
};

const formatRow = (fields) => formatCsvRows([{ ...BLANK_TASK, ...fields }]);

test.each([
  [{}, ''],
  [{ dueDate: '2027-03-04' }, '2027-03-04'],
  [{ dueDate: '2027-03-04', dueTime: '09:30' }, '2027-03-04 09:30'],
])('formats the due of %j', (fields, expectedDue) => {
  expect(formatRow(fields)).toBe(`Task,${expectedDue},none,,open,\r\n`);
});

test.each(['=1+1', '+44 20', '-2', '@home', '\t=1', '=1+1\nsecond line'])(
  'keeps %j as text in a spreadsheet',
  (notes) => {
    expect(formatRow({ notes })).toBe(`Task,,none,,open,"'${notes}"\r\n`);
  },
);

test.each([
  { title: 'Café, crème "brûlée" 😀', notes: 'One,\ntwo; "three"', category: 'Études' },
  { title: '=1+1', notes: '- milk\n- eggs', category: '@home' },
  { dueDate: '2027-03-04', dueTime: '00:00', priority: 'high' },
])('the importer reads %j back', (fields) => {
  const csv = CSV_HEADER + formatRow({ ...fields, categoryName: fields.category });
  expect(readImport(csv, IMPORT_OPTIONS).tasks).toMatchObject([fields]);
});
