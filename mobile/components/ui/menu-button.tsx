import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from './action-sheet';
import { IconButton } from './icon-button';

/** A header's overflow button, with the action sheet that it opens. */
export function MenuButton(props: Pick<ComponentProps<typeof ActionSheet>, 'title' | 'actions'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
