import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import type { LocalFile } from '@/lib/upload/file-store';
import { useAppDispatch } from '@/store/hooks';
import { removeDraftFile } from '@/store/thunks/post-draft';

export function RemoveFileButton({ file, label }: { file: LocalFile; label: string }) {
  const dispatch = useAppDispatch();
  return (
    <View className="absolute right-0 top-0">
      <IconButton
        icon="close"
        label={label}
        size={30}
        onPress={() => dispatch(removeDraftFile(file))}
      />
    </View>
  );
}
