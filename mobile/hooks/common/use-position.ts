import type { Coordinates } from '@eloba/contract/coordinates';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findPosition, requestLocationPermission } from '@/lib/location';
import { showToast } from '@/lib/toast';

/** The device's position, read at once when permission exists. Only `requestPosition` prompts. */
export function usePosition() {
  const { t } = useTranslation();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  useEffect(() => {
    void findPosition().then((result) => result && setPosition(result));
  }, []);

  async function requestPosition(): Promise<void> {
    if (!(await requestLocationPermission())) return showToast(t('help.locationDenied'), 'error');
    setIsLocating(true);
    const result = await findPosition();
    setIsLocating(false);
    if (result) setPosition(result);
    else showToast(t('help.locationUnavailable'), 'error');
  }

  return { position, isLocating, requestPosition };
}
