import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocalImage } from '@/components/common/local-image';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { RemoteImage } from '@/components/ui/image';
import { Touchable } from '@/components/ui/touchable';
import { useAccount } from '@/hooks/common/use-account';
import { showErrorToast } from '@/lib/toast';
import { deleteLocalFile } from '@/lib/upload/local-files';
import { pickPhotos } from '@/lib/upload/pick-photos';
import type { PhotoValue } from '@/schema/photo.schema';
import { Field, type FormFieldProps } from './field';

const SHAPE_CLASSES = { avatar: 'size-24 rounded-full', cover: 'h-[150px] rounded-row' };

/** Its value is a `PhotoValue`; submit it through `saveWithPhoto`. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  shape,
  ...labelProps
}: FormFieldProps<Values> & { shape: keyof typeof SHAPE_CLASSES }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { field, fieldState } = useController({ control, name });
  const photo: PhotoValue = field.value ?? null;
  const localFile = typeof photo === 'string' ? null : photo;

  async function replacePhoto(nextPhoto: PhotoValue) {
    field.onChange(nextPhoto);
    if (localFile) await deleteLocalFile(localFile);
  }

  async function pickPhoto() {
    const [file] = await pickPhotos(account.id, 1);
    if (file) await replacePhoto(file);
  }

  return (
    <Field {...labelProps} error={fieldState.error}>
      <View className={shape === 'avatar' ? 'self-center px-5' : ''}>
        <Touchable
          aria-label={t('common.choosePhoto')}
          onPress={() => pickPhoto().catch(showErrorToast)}
          className={`items-center justify-center overflow-hidden border border-dashed border-accent bg-tint ${SHAPE_CLASSES[shape]}`}
        >
          <Icon name="camera-outline" size={28} />
          {typeof photo === 'string' && <RemoteImage url={photo} className="absolute inset-0" />}
          {localFile && <LocalImage file={localFile} className="absolute inset-0" />}
        </Touchable>
        {photo !== null && (
          <View className="absolute right-0 top-0">
            <IconButton
              icon="close"
              label={t('common.removePhoto')}
              size={30}
              onPress={() => replacePhoto(null).catch(showErrorToast)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
