import { create } from 'zustand';

export type DialogOptions<Value extends string> = {
  title: string;
  message?: string;
  choices: { value: Value; label: string; variant?: 'primary' | 'secondary' | 'danger' }[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
};

export type DialogRequest = DialogOptions<string> & { close: (value: string | null) => void };

/** The first request is visible, and the others wait. */
export const useDialogQueue = create<{ requests: DialogRequest[] }>(() => ({ requests: [] }));

/** Resolves with the value of the chosen button, or null when the dialog is cancelled. */
export function showDialog<Value extends string>(
  options: DialogOptions<Value>,
): Promise<Value | null> {
  return new Promise((resolve) => {
    const request: DialogRequest = {
      ...options,
      close(value) {
        useDialogQueue.setState(({ requests }) => ({
          requests: requests.filter((other) => other !== request),
        }));
        resolve(value as Value | null);
      },
    };
    useDialogQueue.setState(({ requests }) => ({ requests: [...requests, request] }));
  });
}
