import type { TextInputProps } from 'react-native';

/** react-native-web submits a multi-line input only if it also blurs it. */
export function getSubmitOnEnterProps(onSubmit: () => void): TextInputProps {
  return {
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      onSubmit();
    },
  };
}
