import type { Tag } from '@eloba/contract/posts';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { openTag } from '@/lib/posts/post-routes';

export function TagRow({ tag }: { tag: Tag }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="pricetag-outline"
      title={`#${tag.name}`}
      subtitle={t('posts.postCount', { count: tag.postCount })}
      onPress={() => openTag(tag.name)}
    />
  );
}
