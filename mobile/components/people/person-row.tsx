import type { UserSummary } from '@eloba/contract/people';
import { router } from 'expo-router';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Row, type RowProps } from '@/components/ui/row';

interface PersonRowProps extends Pick<RowProps, 'subtitle' | 'trailing' | 'value' | 'onPress'> {
  user: UserSummary;
}

/** A member as a card. It opens their profile unless `onPress` is given. */
export function PersonRow({ user, ...rowProps }: PersonRowProps) {
  return (
    <Card className="px-3 py-0.5">
      <Row
        title={user.displayName}
        leading={<Avatar name={user.displayName} url={user.avatarUrl} />}
        onPress={() => router.push(`/people/${user.id}`)}
        {...rowProps}
      />
    </Card>
  );
}
