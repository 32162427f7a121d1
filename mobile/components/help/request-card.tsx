import type { HelpRequest } from '@eloba/contract/help';
import { router } from 'expo-router';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { SearchOrigin } from '@/lib/help/format-location';
import { isOpenCritical } from '@/lib/help/urgency';
import { RequestFacts } from './request-facts';
import { RequestHeading } from './request-heading';

interface RequestCardProps {
  request: HelpRequest;
  origin?: SearchOrigin;
  /** Called before the request's screen opens. */
  onOpen?(): void;
}

export function RequestCard({ request, origin, onOpen }: RequestCardProps) {
  function openRequest() {
    onOpen?.();
    router.push(`/help/${request.id}`);
  }

  return (
    <Card className={isOpenCritical(request) ? 'border-danger' : ''} onPress={openRequest}>
      <RequestHeading request={request} />
      <Text numberOfLines={3}>{request.text}</Text>
      <RequestFacts request={request} origin={origin} />
    </Card>
  );
}
