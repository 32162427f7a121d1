import { useState } from 'react';
import { View } from 'react-native';
import { ChoiceCard } from '@/components/ui/choice-card';
import type { IconName } from '@/components/ui/icon';
import type { SingleChoiceProps } from '@/components/ui/options';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';

interface ChoiceRowProps<Value> extends SingleChoiceProps<Value> {
  title: string;
  icon: IconName;
}

/** A row that shows the current choice and opens the options in a sheet. */
export function ChoiceRow<Value>({ title, icon, options, value, onChange }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Row title={title} icon={icon} value={selectedLabel} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title} className="gap-2">
          {options.map((option) => (
            <ChoiceCard
              key={option.label}
              title={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
