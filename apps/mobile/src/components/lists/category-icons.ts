import type { IconName } from '@/components/ui/Icon';

/** `name` is for screen readers. */
export const CATEGORY_ICONS: { icon: IconName; name: string }[] = [
  { icon: 'folder-outline', name: 'Folder' },
  { icon: 'briefcase-outline', name: 'Briefcase' },
  { icon: 'home-outline', name: 'House' },
  { icon: 'person-outline', name: 'Person' },
  { icon: 'people-outline', name: 'People' },
  { icon: 'school-outline', name: 'Graduation cap' },
  { icon: 'book-outline', name: 'Book' },
  { icon: 'cart-outline', name: 'Trolley' },
  { icon: 'card-outline', name: 'Bank card' },
  { icon: 'airplane-outline', name: 'Aeroplane' },
  { icon: 'car-outline', name: 'Car' },
  { icon: 'heart-outline', name: 'Heart' },
  { icon: 'barbell-outline', name: 'Barbell' },
  { icon: 'restaurant-outline', name: 'Cutlery' },
  { icon: 'leaf-outline', name: 'Leaf' },
  { icon: 'paw-outline', name: 'Paw' },
  { icon: 'gift-outline', name: 'Gift' },
  { icon: 'musical-notes-outline', name: 'Music' },
  { icon: 'bulb-outline', name: 'Light bulb' },
  { icon: 'trophy-outline', name: 'Trophy' },
];
