import type { Thread } from '@eloba/contract/chats';
import { View } from 'react-native';
import { GroupAvatar } from '@/components/groups/group-avatar';
import { Avatar } from '@/components/ui/avatar';
import { useIsPeerOnline } from '@/hooks/chats/use-is-peer-online';
import { formatThreadTitle } from '@/lib/chats/format-chat';

export function ThreadAvatar({ thread, size }: { thread: Thread; size: number }) {
  const isOnline = useIsPeerOnline(thread);
  if (thread.cityNames) return <GroupAvatar city={{ name: thread.cityNames.en }} size={size} />;
  return (
    <View>
      <Avatar
        name={formatThreadTitle(thread)}
        url={thread.peer?.avatarUrl ?? thread.photoUrl}
        size={size}
      />
      {isOnline && (
        <View className="absolute bottom-0 right-0 size-3.5 rounded-full border-2 border-background bg-accent" />
      )}
    </View>
  );
}
