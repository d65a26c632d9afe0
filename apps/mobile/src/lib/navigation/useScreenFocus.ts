import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone's native navigation moves the focus between screens itself. */
export const useScreenFocus: (isScreenFocused: boolean) => Ref<View> = () => null;
