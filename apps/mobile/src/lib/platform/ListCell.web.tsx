import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

type Props = ViewProps & { index: number; ref: Ref<View | null> };

/** Recycled cells are out of order in the DOM, so this makes Tab and screen readers follow `index`. */
export function ListCell({ index, ref, ...props }: Props): ReactNode {
  const cellRef = useRef<View & HTMLElement>(null);
  useImperativeHandle<View | null, View | null>(ref, () => cellRef.current, []);
  useEffect(() => {
    cellRef.current?.parentElement?.style.setProperty('reading-flow', 'source-order');
    cellRef.current?.style.setProperty('reading-order', String(index));
  }, [index]);
  return <View ref={cellRef} {...props} />;
}
