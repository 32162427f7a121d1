import type { DateTimePickerProps } from '@/lib/services';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  return (
    <dialog ref={(dialog) => dialog?.showModal()} className="dev-dialog" onClose={onDismiss}>
      <form action={(formData) => onConfirm(String(formData.get('value')))}>
        <input type={mode} name="value" aria-label={label} defaultValue={value} required />
        <button>OK</button>
      </form>
    </dialog>
  );
}
