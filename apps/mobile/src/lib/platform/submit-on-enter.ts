import type { TextInputProps } from 'react-native';

/** Returns the props with which Enter submits a multi-line input and leaves it focused. */
export function getSubmitOnEnterProps(onSubmit: () => void): TextInputProps {
  return { submitBehavior: 'submit', onSubmitEditing: () => onSubmit() };
}
