import type { FlashListProps } from '@shopify/flash-list';

/** A phone moves the focus by position on the screen, so it keeps FlashList's own cell. */
export const ListCell: FlashListProps<unknown>['CellRendererComponent'] = undefined;
