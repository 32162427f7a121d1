import { type Alert, alerts } from '@/lib/notifications/alerts';
import type { AppThunk } from '../root-reducer';

/** Announces a socket event with a banner or local notification, unless its category is muted. */
export function raiseAlert(alert: Alert): AppThunk<void> {
  return (_dispatch, getState) => {
    const { account } = getState().session;
    if (account && !account.mutedCategories.includes(alert.category)) alerts.emit(alert);
  };
}
