import type { FieldsInput } from '@fernday/core/records';

import type { IconName } from '@/components/ui/Icon';

type Starter = { icon: IconName; description: string; template: FieldsInput<'template'> };

// None is stored until the user adds it, so that a new device never duplicates or revives one.
export const STARTERS: Starter[] = [
  {
    icon: 'cart-outline',
    description: 'The weekly basics',
    template: {
      name: 'Shopping list',
      items: [
        { title: 'Fruit and vegetables' },
        { title: 'Bread' },
        { title: 'Milk' },
        { title: 'Eggs' },
        { title: 'Rice or pasta' },
        { title: 'Tea or coffee' },
        { title: 'Cleaning supplies' },
      ],
    },
  },
  {
    icon: 'barbell-outline',
    description: 'A full-body session',
    template: {
      name: 'Workout',
      items: [
        { title: 'Warm up for 10 minutes' },
        { title: 'Squats, 3 sets of 10' },
        { title: 'Press-ups, 3 sets of 10' },
        { title: 'Rows, 3 sets of 10' },
        { title: 'Plank for 1 minute' },
        { title: 'Stretch' },
      ],
    },
  },
  {
    icon: 'briefcase-outline',
    description: 'From goal to delivery in two weeks',
    template: {
      name: 'Project',
      priority: 'medium',
      items: [
        { title: 'Write down the goal' },
        { title: 'Break it into steps', dayOffset: 1 },
        { title: 'Finish a first draft', dayOffset: 7 },
        { title: 'Ask for feedback', dayOffset: 8 },
        { title: 'Make the final changes', dayOffset: 11 },
        { title: 'Deliver', dayOffset: 14 },
      ],
    },
  },
  {
    icon: 'people-outline',
    description: 'Prepare, meet and follow up',
    template: {
      name: 'Meeting',
      items: [
        { title: 'Send the agenda', dayOffset: -1, timeOfDay: '10:00' },
        { title: 'Read the last meeting’s notes' },
        { title: 'Write down decisions and actions' },
        { title: 'Share the notes', dayOffset: 1, timeOfDay: '10:00' },
        { title: 'Follow up on the actions', dayOffset: 7 },
      ],
    },
  },
  {
    icon: 'airplane-outline',
    description: 'Counts down to the day you leave',
    template: {
      name: 'Trip',
      items: [
        { title: 'Check passport and insurance', dayOffset: -7 },
        { title: 'Confirm the bookings', dayOffset: -3 },
        { title: 'Check in online', dayOffset: -1 },
        { title: 'Pack', dayOffset: -1, timeOfDay: '18:00' },
        { title: 'Take tickets, chargers and keys' },
      ],
    },
  },
];
