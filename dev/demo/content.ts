import type { FieldsInput } from '@fernday/core';

import type { TaskDraft } from '@/lib/tasks/create-tasks';

export const CATEGORY_ICONS = {
  Habits: 'leaf-outline',
  Work: 'briefcase-outline',
  Home: 'home-outline',
  Study: 'school-outline',
  Bills: 'card-outline',
  Travel: 'airplane-outline',
};
export const TAG_NAMES = ['errand', 'phone', 'focus', 'waiting'] as const;

export type DemoTask = TaskDraft & {
  /** Days from today. A task without one is in the Inbox, and a past one is completed. */
  dayOffset?: number;
  /** How many days after its due date the task is completed. */
  delayDays?: number;
  category?: keyof typeof CATEGORY_ICONS;
  tag?: (typeof TAG_NAMES)[number];
};

function createSteps(doneCount: number, ...titles: string[]): TaskDraft['subTasks'] {
  return titles.map((title, index) => ({ title, done: index < doneCount }));
}

const DAILY = { freq: 'daily', interval: 1 } as const;
const WEEKLY = { freq: 'weekly', interval: 1 } as const;
const MONTHLY = { freq: 'monthly', interval: 1 } as const;

// prettier-ignore
export const DEMO_TASKS: DemoTask[] = [
  { title: 'Morning stretches', category: 'Habits', dayOffset: -11, dueTime: '07:15', durationMin: 15, repeat: DAILY },
  { title: 'Read 20 pages', category: 'Habits', dayOffset: -30, dueTime: '21:30', durationMin: 30, repeat: { ...DAILY, interval: 2 } },
  { title: 'Run 5 km', category: 'Habits', dayOffset: -26, dueTime: '18:00', durationMin: 45, repeat: WEEKLY, reminders: [{ offsetMin: 30 }] },
  { title: 'Water the plants', category: 'Home', dayOffset: -29, delayDays: 1, repeat: { ...DAILY, interval: 4, anchor: 'completion' } },
  { title: 'Put the bins out', category: 'Home', dayOffset: -27, dueTime: '20:00', repeat: WEEKLY, reminders: [{ offsetMin: 0 }] },
  { title: 'Food shop', category: 'Home', tag: 'errand', dayOffset: -25, durationMin: 60, repeat: WEEKLY, subTasks: createSteps(0, 'Fruit and vegetables', 'Bread', 'Milk', 'Coffee') },
  { title: 'Weekly review', category: 'Work', tag: 'focus', dayOffset: -24, dueTime: '16:00', durationMin: 45, repeat: WEEKLY, subTasks: createSteps(0, 'Empty the Inbox', 'Check next week’s calendar', 'Choose three priorities') },
  { title: 'Statistics lecture', category: 'Study', dayOffset: -23, dueTime: '18:30', durationMin: 90, repeat: { ...WEEKLY, endType: 'count', count: 10 }, notes: 'Room 2.14. Bring the problem sheet.' },
  { title: 'Pay the rent', category: 'Bills', dayOffset: -22, priority: 'high', repeat: MONTHLY, reminders: [{ offsetMin: 1440 }] },
  { title: 'Pay the credit card', category: 'Bills', dayOffset: -17, delayDays: 1, priority: 'medium', repeat: MONTHLY },
  { title: 'Send meter readings', category: 'Bills', dayOffset: -9, repeat: MONTHLY },

  { title: 'Draft the quarterly roadmap', category: 'Work', tag: 'focus', dayOffset: -28, priority: 'high' },
  { title: 'Renew passport', category: 'Travel', dayOffset: -21, delayDays: 3, priority: 'high' },
  { title: 'Problem sheet 1', category: 'Study', dayOffset: -18 },
  { title: 'Review the supplier contract', category: 'Work', dayOffset: -15, delayDays: 2 },
  { title: 'Book flights to Lisbon', category: 'Travel', dayOffset: -13, priority: 'medium' },
  { title: 'Problem sheet 2', category: 'Study', dayOffset: -11 },
  { title: 'Bleed the radiators', category: 'Home', dayOffset: -8 },
  { title: 'Write the release notes', category: 'Work', dayOffset: -6 },
  { title: 'Problem sheet 3', category: 'Study', dayOffset: -4, delayDays: 1 },
  { title: 'Reserve a hotel in Alfama', category: 'Travel', dayOffset: -3 },
  { title: 'Update the onboarding guide', category: 'Work', dayOffset: -1 },

  { title: 'Submit expenses', category: 'Work', dayOffset: -2, delayDays: 7, priority: 'medium', notes: 'Train tickets and the workshop lunch.' },
  { title: 'Send the budget forecast', category: 'Work', tag: 'focus', dayOffset: 0, dueTime: '15:00', durationMin: 60, priority: 'high', urgent: true, reminders: [{ offsetMin: 60 }], subTasks: createSteps(2, 'Collect last quarter’s figures', 'Update the forecast', 'Write a one-page summary') },
  { title: 'Book a dental check-up', tag: 'phone', dayOffset: 0, durationMin: 15, priority: 'low' },
  { title: 'Collect the parcel', category: 'Home', tag: 'errand', dayOffset: 0, durationMin: 30, notes: 'The depot closes at 18:00. Take ID.' },

  { title: 'Design review', category: 'Work', dayOffset: 1, dueTime: '10:00', durationMin: 60, reminders: [{ offsetMin: 10 }] },
  { title: 'Problem sheet 4', category: 'Study', tag: 'focus', dayOffset: 3, priority: 'medium', durationMin: 90 },
  { title: 'Boiler service', category: 'Home', dayOffset: 6, dueTime: '08:30', durationMin: 90 },
  { title: 'Renew the contents insurance', category: 'Bills', dayOffset: 9, priority: 'medium', notes: 'Compare two other quotes first.' },
  { title: 'Pack for Lisbon', category: 'Travel', dayOffset: 12, subTasks: createSteps(0, 'Passport', 'Plug adapter', 'Walking shoes', 'Boarding pass') },
  { title: 'Flight to Lisbon', category: 'Travel', dayOffset: 13, dueTime: '09:40', durationMin: 170, priority: 'high', reminders: [{ offsetMin: 240, alarm: true }] },
  { title: 'Hand in the statistics project', category: 'Study', dayOffset: 20, dueTime: '12:00', priority: 'high', subTasks: createSteps(1, 'Choose a data set', 'Fit the model', 'Write up the results') },

  { title: 'Get the bike serviced', tag: 'errand' },
  { title: 'Try the lentil soup recipe' },
  { title: 'Refund for the returned lamp', tag: 'waiting', notes: 'They said 14 working days.' },
  { title: 'Paint the hallway', category: 'Home' },
];

export const DEMO_TEMPLATES: FieldsInput<'template'>[] = [
  { name: 'Gym', items: [{ title: 'Warm up' }, { title: 'Squats, 3 × 8' }, { title: 'Stretch' }] },
  {
    name: 'Weekend away',
    items: [
      { title: 'Book somewhere to stay' },
      { title: 'Buy train tickets', dayOffset: 1 },
      { title: 'Pack', dayOffset: 6, timeOfDay: '19:00' },
    ],
  },
];
