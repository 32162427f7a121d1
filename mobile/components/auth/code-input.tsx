import { SIGN_IN_CODE_LENGTH } from '@eloba/contract/auth';
import { InputOTP, REGEXP_ONLY_DIGITS } from 'heroui-native/input-otp';

interface CodeInputProps {
  label: string;
  value: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

function SlotGroup({ indexes }: { indexes: number[] }) {
  return (
    <InputOTP.Group className="shrink gap-1.5">
      {indexes.map((index) => (
        <InputOTP.Slot key={index} index={index} className="h-[46px] w-[38px] shrink" />
      ))}
    </InputOTP.Group>
  );
}

export function CodeInput({ label, ...props }: CodeInputProps) {
  return (
    <InputOTP
      {...props}
      maxLength={SIGN_IN_CODE_LENGTH}
      pattern={REGEXP_ONLY_DIGITS}
      pasteTransformer={(text) => text.replace(/\D/g, '')}
      // The library's own hint and value are in English.
      textInputProps={{
        'aria-label': label,
        accessibilityHint: undefined,
        accessibilityValue: undefined,
        autoFocus: true,
      }}
      className="justify-center gap-1.5"
    >
      <SlotGroup indexes={[0, 1, 2]} />
      <InputOTP.Separator className="bg-muted" />
      <SlotGroup indexes={[3, 4, 5]} />
    </InputOTP>
  );
}
