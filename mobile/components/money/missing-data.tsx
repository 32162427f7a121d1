import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/states';
import { useAccount } from '@/hooks/common/use-account';

const CONTENT = {
  rates: { icon: 'trending-up-outline', textKey: 'money.noRates', actionKey: 'money.enterRates' },
  providers: {
    icon: 'swap-horizontal-outline',
    textKey: 'money.noProviders',
    actionKey: 'money.admin.addProvider',
  },
} as const;

/** The empty state of rates or fees. It tells a moderator how to fill them in. */
export function MissingData({ kind }: { kind: keyof typeof CONTENT }) {
  const { t } = useTranslation();
  const isModerator = useAccount().role === 'moderator';
  const { icon, textKey, actionKey } = CONTENT[kind];
  const action = { label: t(actionKey), onPress: () => router.push(`/admin/${kind}`) };
  return (
    <EmptyState
      icon={icon}
      title={t(`${textKey}Title`)}
      message={t(isModerator ? `${textKey}Moderator` : `${textKey}Member`)}
      action={isModerator ? action : undefined}
    />
  );
}
