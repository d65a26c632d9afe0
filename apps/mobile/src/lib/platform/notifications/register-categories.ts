import { setNotificationCategoryAsync } from 'expo-notifications';

import { CATEGORY_BUTTONS } from './categories';

export async function registerCategories(options: {
  opensAppToForeground: boolean;
}): Promise<void> {
  for (const [category, buttons] of Object.entries(CATEGORY_BUTTONS)) {
    await setNotificationCategoryAsync(
      category,
      buttons.map(({ action, label }) => ({ identifier: action, buttonTitle: label, options })),
    );
  }
}
