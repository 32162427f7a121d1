import NativePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Button } from 'heroui-native/button';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, View } from 'react-native';
import type { DateTimePickerProps } from '../services';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function parseValue({ mode, value }: DateTimePickerProps): Date {
  // Noon and mid-January keep the wall-clock value clear of daylight saving transitions.
  return dayjs(mode === 'date' ? `${value}T12:00` : `2021-01-15T${value}`).toDate();
}

function AndroidPicker(props: DateTimePickerProps) {
  // The native dialog reopens whenever `onChange` changes identity, so it reads props from a ref.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleChange = useCallback((event: { type: string }, date?: Date) => {
    const { mode, onConfirm, onDismiss } = latestProps.current;
    if (event.type === 'set') onConfirm(dayjs(date).format(VALUE_FORMATS[mode]));
    else onDismiss();
  }, []);

  return (
    <NativePicker mode={props.mode} value={parseValue(props)} is24Hour onChange={handleChange} />
  );
}

function IosPicker(props: DateTimePickerProps) {
  const { mode, label, onConfirm, onDismiss } = props;
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => parseValue(props));

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <Pressable
        role="button"
        aria-label={t('common.cancel')}
        className="flex-1 bg-backdrop"
        onPress={onDismiss}
      />
      <View className="bg-surface p-gutter pb-safe-offset-4">
        <View className="items-center">
          <NativePicker
            accessibilityLabel={label}
            mode={mode}
            display="spinner"
            locale={i18n.language}
            value={date}
            onChange={(_event, selectedDate) => selectedDate && setDate(selectedDate)}
          />
        </View>
        <Button onPress={() => onConfirm(dayjs(date).format(VALUE_FORMATS[mode]))}>
          {t('common.done')}
        </Button>
      </View>
    </Modal>
  );
}

export const DeviceDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
