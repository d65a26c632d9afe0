import type { View } from 'react-native';

import type { Rect } from '@/lib/calendar/geometry';

const EMPTY_RECT: Rect = { x: 0, y: 0, width: 0, height: 0 };

/** Returns the frame in window coordinates, scroll offsets included. It is synchronous everywhere. */
export function measureView(view: View | null): Rect {
  return view?.getBoundingClientRect() ?? EMPTY_RECT;
}
