export type DateTimeInputProps = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  /** `value` as the user reads it. */
  displayValue: string;
  onChange: (value: string) => void;
  appearance: {
    isDark: boolean;
    textColor: string;
    accentColor: string;
    backgroundColor: string;
    fontFamily: string;
  };
};
