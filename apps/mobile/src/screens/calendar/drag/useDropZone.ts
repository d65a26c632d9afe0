import { type RefObject, useEffect, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { DropZone } from '@/lib/calendar/drag-controller';

import { useDragContext } from './drag-context';
import { measureView } from './measure-view';

type ZoneHandlers = Omit<DropZone, 'measureRect'>;

/** Makes the view of `viewRef` a drop zone, above the zones that were mounted before it. */
export function useDropZone(viewRef: RefObject<View | null>, handlers: ZoneHandlers): void {
  const { controller } = useDragContext();

  // Adding the zone again for new handlers would change its stacking order.
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  useEffect(
    () =>
      controller.addZone({
        measureRect: () => measureView(viewRef.current),
        findTarget: (point, drag) => handlersRef.current.findTarget(point, drag),
        scrollBy: (distance) => handlersRef.current.scrollBy?.(distance),
      }),
    [controller, viewRef],
  );
}
