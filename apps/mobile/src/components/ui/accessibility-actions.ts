import type { AccessibilityProps } from 'react-native';

import type { MenuItem } from './Menu';

/** Offers the items of a menu as screen reader actions on the element that receives these props. */
export function getAccessibilityActionProps(
  items: readonly MenuItem[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: items.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      items.find((item) => item.label === nativeEvent.actionName)?.onPress(),
  };
}
