export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
