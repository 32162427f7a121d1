import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Eyebrow } from '@/components/ui/eyebrow';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useStoredRecord } from '@/hooks/common/use-stored-record';
import { trustedContactRecord } from '@/lib/missions/trusted-contact';
import { openSmsComposer } from '@/lib/system-apps';
import type { TrustedContact } from '@/schema/trusted-contact.schema';
import { TrustedContactSheet } from './trusted-contact-sheet';

export function TrustedContactCard({ message }: { message: string }) {
  const { t } = useTranslation();
  const [contact, storeContact] = useStoredRecord(trustedContactRecord);
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = () => setIsEditing(true);

  async function saveContact(newContact: TrustedContact | null) {
    await storeContact(newContact);
    setIsEditing(false);
  }

  return (
    <View className="gap-2">
      <Eyebrow text={t('missions.contact.title')} tone="muted" />
      <Card className="pt-2">
        {contact ? (
          <Row
            icon="heart-outline"
            title={contact.name}
            subtitle={contact.phone}
            trailing={
              <IconButton
                icon="create-outline"
                label={t('missions.contact.edit')}
                onPress={openEditor}
              />
            }
          />
        ) : (
          <Row
            icon="person-add-outline"
            title={t('missions.contact.add')}
            subtitle={t('missions.contact.privacy')}
            onPress={openEditor}
          />
        )}
        <View className="rounded-row rounded-br-md bg-tint px-3.5 py-2.5">
          <Text>{message}</Text>
        </View>
        <Button
          icon="chatbubble-outline"
          label={t('missions.contact.send')}
          onPress={() => openSmsComposer(contact?.phone ?? '', message)}
        />
      </Card>
      <TrustedContactSheet
        contact={contact}
        isOpen={isEditing}
        onSave={saveContact}
        onClose={() => setIsEditing(false)}
      />
    </View>
  );
}
