import type { Thread } from '@eloba/contract/chats';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/store/hooks';
import { selectTypistName } from '@/store/slices/chats';

export function useTypingLabel({ id, kind }: Thread): string | undefined {
  const { t } = useTranslation();
  const name = useAppSelector((state) => selectTypistName(state, id));
  if (name === undefined) return undefined;
  return kind === 'direct' ? t('chats.typing') : t('chats.nameTyping', { name });
}
