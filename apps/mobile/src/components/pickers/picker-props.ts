/** A picker is the content of a `Sheet`. It calls `onChange` once, with the user's final choice. */
export type PickerProps<Value> = { value: Value; onChange: (value: Value) => void };
