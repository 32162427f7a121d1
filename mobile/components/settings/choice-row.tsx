import { useState } from 'react';
import type { IconName } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { SingleChoiceProps } from '@/components/ui/options';
import { Row } from '@/components/ui/row';

interface ChoiceRowProps<Value> extends SingleChoiceProps<Value> {
  title: string;
  icon: IconName;
}

/** A row that shows the current choice and opens the options in a sheet. */
export function ChoiceRow<Value>({ title, icon, ...choiceProps }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = choiceProps.options.find(({ value }) => value === choiceProps.value)?.label;
  return (
    <>
      <Row title={title} icon={icon} value={selectedLabel} onPress={() => setIsOpen(true)} />
      <OptionSheet
        {...choiceProps}
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
