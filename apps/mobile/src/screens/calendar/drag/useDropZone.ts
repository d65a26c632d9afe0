import { type RefObject, useEffect, useLayoutEffect, useRef } from 'react';
import type { View } from 'react-native';

import type { DropZone, ZoneLayer } from '@/lib/calendar/drag-controller';

import { useDragContext } from './drag-context';
import { measureView } from './measure-view';

type Options = Omit<DropZone, 'measureRect'> & { layer?: ZoneLayer };

export function useDropZone(
  viewRef: RefObject<View | null>,
  { layer = 'front', ...handlers }: Options,
): void {
  const { controller } = useDragContext();

  // Adding the zone again for new handlers would change its stacking order.
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  useEffect(() => {
    const zone: DropZone = {
      measureRect: () => measureView(viewRef.current),
      findTarget: (point, drag) => handlersRef.current.findTarget(point, drag),
      scrollBy: (distance) => handlersRef.current.scrollBy?.(distance),
    };
    return controller.addZone(zone, layer);
  }, [controller, layer, viewRef]);
}
