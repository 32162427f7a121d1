import { MAX_LISTING_PHOTOS } from '@eloba/contract/listings';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { LocalImage } from '@/components/common/local-image';
import { Field } from '@/components/form/field';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { RemoteImage } from '@/components/ui/image';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAccount } from '@/hooks/common/use-account';
import { showErrorToast } from '@/lib/toast';
import { deleteLocalFile } from '@/lib/upload/local-files';
import { pickPhotos } from '@/lib/upload/pick-photos';
import type { ListingFormOutput, ListingFormValues, ListingPhoto } from '@/schema/listing.schema';

export type ListingControl = Control<ListingFormValues, unknown, ListingFormOutput>;

export function PhotosField({ control }: { control: ListingControl }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { value: photos, onChange } = useController({ control, name: 'photos' }).field;
  const [isPicking, setIsPicking] = useState(false);
  const listOtherPhotos = (photo: ListingPhoto) => photos.filter((other) => other !== photo);

  async function addPhotos() {
    setIsPicking(true);
    const files = await pickPhotos(account.id, MAX_LISTING_PHOTOS - photos.length).catch(
      showErrorToast,
    );
    if (files?.length) onChange([...photos, ...files]);
    setIsPicking(false);
  }

  function removePhoto(photo: ListingPhoto) {
    onChange(listOtherPhotos(photo));
    if ('path' in photo) deleteLocalFile(photo).catch(showErrorToast);
  }

  return (
    <Field
      label={t('listings.photos.label')}
      isOptional
      counter={`${photos.length}/${MAX_LISTING_PHOTOS}`}
      hint={photos.length > 1 ? t('listings.photos.coverHint') : undefined}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-2"
      >
        {photos.length < MAX_LISTING_PHOTOS && (
          <Touchable
            disabled={isPicking}
            onPress={addPhotos}
            className={`min-h-28 min-w-28 items-center justify-center gap-1 rounded-row border border-dashed border-accent bg-tint px-2 ${photos.length === 0 ? 'grow' : ''}`}
          >
            {isPicking ? <Spinner /> : <Icon name="camera-outline" size={28} />}
            <Text variant="caption" tone="accent" className="text-center font-semibold">
              {t('listings.photos.add')}
            </Text>
          </Touchable>
        )}
        {photos.map((photo, index) => (
          <View key={'key' in photo ? photo.key : photo.path}>
            <Touchable
              aria-label={t('listings.photos.makeCover', { position: index + 1 })}
              disabled={isPicking}
              onPress={() => onChange([photo, ...listOtherPhotos(photo)])}
              className="size-28 justify-end overflow-hidden rounded-row bg-tint p-1.5"
            >
              {'key' in photo ? (
                <RemoteImage url={photo.url} className="absolute inset-0" />
              ) : (
                <LocalImage file={photo} className="absolute inset-0" />
              )}
              {index === 0 && <Badge tone="onAccent" label={t('listings.photos.cover')} />}
            </Touchable>
            <View className="absolute right-0 top-0">
              <IconButton
                icon="close"
                size={30}
                label={t('listings.photos.remove', { position: index + 1 })}
                isDisabled={isPicking}
                onPress={() => removePhoto(photo)}
              />
            </View>
          </View>
        ))}
      </ScrollView>
    </Field>
  );
}
