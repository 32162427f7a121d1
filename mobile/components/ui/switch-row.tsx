import { View } from 'react-native';
import { Row, type RowProps } from './row';
import { Touchable } from './touchable';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so the track and thumb are only its indicator. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const indicator = (
    <View
      className={`w-12 rounded-full border p-[3px] ${isOn ? 'items-end border-accent bg-accent' : 'items-start border-muted bg-surface'}`}
    >
      <View className={`size-5 rounded-full ${isOn ? 'bg-accent-foreground' : 'bg-muted'}`} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
