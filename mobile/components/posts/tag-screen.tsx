import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/common/screen';
import { PostGrid } from './post-grid';

export function TagScreen() {
  const { t } = useTranslation();
  const { tag } = useLocalSearchParams<{ tag: string }>();
  return (
    <Screen title={`#${tag}`}>
      <PostGrid
        filter={{ tag }}
        empty={{
          icon: 'pricetag-outline',
          title: t('posts.empty.noPosts'),
          message: t('posts.empty.tagHint', { tag }),
          action: { label: t('posts.newPost'), onPress: () => router.push('/posts/new') },
        }}
      />
    </Screen>
  );
}
