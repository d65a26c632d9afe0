export const DEFAULT_CATEGORY_ICON = 'folder-outline';

/** Every icon is one that the category form offers. */
const KEYWORDS_BY_ICON = {
  'briefcase-outline': ['work', 'office', 'business', 'job'],
  'cart-outline': ['shopping', 'groceries', 'errands'],
  'card-outline': ['bills', 'money', 'finance', 'finances'],
  'home-outline': ['home', 'house', 'household', 'chores'],
  'person-outline': ['personal'],
  'people-outline': ['family', 'friends', 'kids', 'people', 'team'],
  'school-outline': ['study', 'school', 'college', 'university', 'homework', 'revision'],
  'book-outline': ['books', 'reading'],
  'airplane-outline': ['travel', 'holiday', 'holidays', 'trip'],
  'car-outline': ['car'],
  'heart-outline': ['habits', 'health'],
  'barbell-outline': ['fitness', 'gym', 'exercise', 'workouts'],
  'restaurant-outline': ['food', 'meals', 'cooking', 'recipes'],
  'leaf-outline': ['garden', 'plants'],
  'paw-outline': ['pets', 'dog', 'cat'],
  'gift-outline': ['events', 'birthdays', 'gifts'],
  'musical-notes-outline': ['music'],
  'bulb-outline': ['ideas'],
  'trophy-outline': ['goals'],
};

/** Returns the icon that a word of `name` suggests, or else `DEFAULT_CATEGORY_ICON`. */
export function suggestCategoryIcon(name: string): string {
  const words = name.toLowerCase().split(/[\s-]+/);
  const match = Object.entries(KEYWORDS_BY_ICON).find(([, keywords]) =>
    keywords.some((keyword) => words.includes(keyword)),
  );
  return match?.[0] ?? DEFAULT_CATEGORY_ICON;
}
