import type { FlashListProps } from '@shopify/flash-list';
import { useEffect, useState } from 'react';

import { ENTER_DURATION_MS } from '@/theme/tokens';

type DrawProps = Pick<FlashListProps<unknown>, 'drawDistance' | 'overrideProps'>;

const DRAW_DISTANCE = 250;
/** By default FlashList mounts two rows at a time, with a layout pass after each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 20 };

/** Makes a FlashList draw its visible rows first, and those around them once it has faded in. */
export function useListDrawProps(hasRows: boolean): DrawProps {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    if (!hasRows) return undefined;
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), ENTER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasRows]);
  return { drawDistance, overrideProps: OVERRIDE_PROPS };
}
