import type { IconName } from './icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface SingleChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}
