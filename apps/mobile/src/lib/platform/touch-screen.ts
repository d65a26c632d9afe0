/** False only in a browser whose every pointer is a mouse or a trackpad. */
export const hasTouchScreen: boolean = true;
