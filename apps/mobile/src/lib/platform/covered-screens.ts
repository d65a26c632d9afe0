import type { ViewStyle } from 'react-native';

// A phone's navigators detach the screens that they cover.
export const coveredScreenStyle: ViewStyle = {};
export const STACK_PRESENTATION: 'card' | 'transparentModal' = 'card';
