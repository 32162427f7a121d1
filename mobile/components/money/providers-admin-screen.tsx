import type { ProviderQuote } from '@eloba/contract/providers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/common/list';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { EmptyState } from '@/components/ui/states';
import { useListProvidersQuery } from '@/store/api/money-api';
import { ProviderFeesCard } from './provider-fees-card';
import { ProviderFeesForm } from './provider-fees-form';

export function ProvidersAdminScreen() {
  const { t } = useTranslation();
  const query = useListProvidersQuery();
  const [editor, setEditor] = useState<{ isOpen: boolean; quote?: ProviderQuote }>({
    isOpen: false,
  });
  const closeEditor = () => setEditor({ ...editor, isOpen: false });
  const addAction = {
    label: t('money.admin.addProvider'),
    onPress: () => setEditor({ isOpen: true }),
  };

  return (
    <Screen
      title={t('common.menu.adminProviders.title')}
      actions={<IconButton icon="add" tone="onAccent" {...addAction} />}
    >
      <QueryView query={query}>
        {(quotes) => (
          <List
            data={quotes}
            keyExtractor={(quote) => quote.id}
            renderItem={({ item: quote }) => (
              <ProviderFeesCard quote={quote} onEdit={() => setEditor({ isOpen: true, quote })} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="swap-horizontal-outline"
                title={t('money.noProvidersTitle')}
                message={t('money.noProvidersModerator')}
                action={addAction}
              />
            }
          />
        )}
      </QueryView>
      <Sheet
        title={editor.quote ? t('money.admin.editProvider') : addAction.label}
        isOpen={editor.isOpen}
        onClose={closeEditor}
      >
        <ProviderFeesForm key={editor.quote?.id} quote={editor.quote} onSaved={closeEditor} />
      </Sheet>
    </Screen>
  );
}
