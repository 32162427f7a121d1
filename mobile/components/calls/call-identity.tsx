import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import type { CallChat } from '@/lib/calls/call-state';

/** Fills the stage with the chat's picture and title. `children` are the lines below the title. */
export function CallIdentity({ chat, children }: { chat: CallChat; children: ReactNode }) {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-gutter py-2">
      <View className="mb-2 rounded-full bg-accent/10 p-3">
        <View className="rounded-full bg-accent/20 p-3">
          <Avatar name={chat.title} url={chat.avatarUrl} size={116} />
        </View>
      </View>
      <Text role="heading" variant="display" numberOfLines={2} className="text-center">
        {chat.title}
      </Text>
      {children}
    </ScrollView>
  );
}
