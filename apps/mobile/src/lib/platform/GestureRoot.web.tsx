// In a browser each gesture listens on its own element, so the root is a plain view. That keeps
// gesture-handler and reanimated out of the start-up bundle.
export { View as GestureRoot } from 'react-native';
