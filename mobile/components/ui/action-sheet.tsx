import type { IconName } from './icon';
import { Row } from './row';
import { Section } from './section';
import { Sheet, type SheetProps } from './sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress(): void;
  isDestructive?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'children' | 'height'> {
  /** `false` entries are skipped, so an action can be conditional. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const visibleActions = actions.filter((action) => action !== false);
  return (
    <Sheet {...sheetProps}>
      <Section>
        {visibleActions.map(({ label, icon, isDestructive, onPress }) => (
          <Row
            key={label}
            title={label}
            icon={icon}
            isDestructive={isDestructive}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </Section>
    </Sheet>
  );
}
