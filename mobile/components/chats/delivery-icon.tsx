import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/text';
import { type ChatMessage, isStoredMessage } from '@/lib/chats/message-items';

const STATUS_ICONS = {
  pending: 'time-outline',
  refused: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
} as const;

interface DeliveryIconProps {
  message: ChatMessage;
  /** The highest `seq` that another member has read. */
  readSeq: number;
  tone: Tone;
}

function getDeliveryStatus(message: ChatMessage, readSeq: number): keyof typeof STATUS_ICONS {
  if (isStoredMessage(message)) return message.seq <= readSeq ? 'read' : 'sent';
  return message.refusalCode ? 'refused' : 'pending';
}

export function DeliveryIcon({ message, readSeq, tone }: DeliveryIconProps) {
  const { t } = useTranslation();
  const status = getDeliveryStatus(message, readSeq);
  return (
    <View role="img" aria-label={t(`chats.status.${status}`)}>
      <Icon name={STATUS_ICONS[status]} size={15} tone={tone} />
    </View>
  );
}
