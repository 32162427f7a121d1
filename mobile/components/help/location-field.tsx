import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { findPosition, requestLocationPermission } from '@/lib/location';
import { getServices } from '@/lib/services';
import type { HelpFormValues } from '@/schema/help-request.schema';

export function LocationField({ control }: { control: Control<HelpFormValues, unknown> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'sharesLocation' });
  const [failure, setFailure] = useState<'locationDenied' | 'locationUnavailable'>();

  async function setSharing(isOn: boolean) {
    setFailure(undefined);
    if (!isOn) return field.onChange(false);
    if (!(await requestLocationPermission())) return setFailure('locationDenied');
    field.onChange(true);
    // Locating now means that a recent position is at hand when the request is sent.
    if (!(await findPosition())) setFailure('locationUnavailable');
  }

  return (
    <>
      {failure && (
        <Notice tone="warning" title={t('help.form.usesCityCentre')} message={t(`help.${failure}`)}>
          <Button
            variant="outline"
            isCompact
            className="mt-1 self-start"
            label={t('common.openSettings')}
            onPress={getServices().openSettings}
          />
        </Notice>
      )}
      <Section>
        <SwitchRow
          title={t('help.form.sharesLocation')}
          subtitle={t(field.value ? 'help.form.locationOnHint' : 'help.form.locationOffHint')}
          isOn={field.value}
          onChange={setSharing}
        />
      </Section>
    </>
  );
}
