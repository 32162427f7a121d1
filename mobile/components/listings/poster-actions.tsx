import type { Listing } from '@eloba/contract/listings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { usePosterActions } from '@/hooks/listings/use-poster-actions';

interface PosterButtonsProps {
  listing: Listing;
  isCompact?: boolean;
  onShowAll(): void;
}

/** The poster's most likely action, and a button for the rest. */
export function PosterButtons({ listing, isCompact, onShowAll }: PosterButtonsProps) {
  const { t } = useTranslation();
  const [mainAction] = usePosterActions(listing);
  return (
    <View className="flex-row items-center gap-2">
      {mainAction && (
        <Button
          {...mainAction}
          className="flex-1"
          isCompact={isCompact}
          variant={isCompact ? 'tinted' : 'primary'}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        size={isCompact ? 44 : 52}
        label={t('common.moreActions')}
        onPress={onShowAll}
      />
    </View>
  );
}

interface PosterActionSheetProps {
  listing: Listing;
  isOpen: boolean;
  onClose(): void;
  onDeleted?(): void;
}

export function PosterActionSheet({ listing, onDeleted, ...sheetProps }: PosterActionSheetProps) {
  const actions = usePosterActions(listing, onDeleted);
  return <ActionSheet title={listing.title} actions={actions} {...sheetProps} />;
}
