import { createCommentSchema, MAX_COMMENT_LENGTH } from '@eloba/contract/posts';
import { countCharacters } from '@eloba/contract/text';
import { randomUUID } from 'expo-crypto';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useFormDraft } from '@/hooks/common/use-form-draft';
import { useZodForm } from '@/hooks/common/use-zod-form';
import { translateError, translateFieldError } from '@/lib/api/app-error';
import { useCreateCommentMutation } from '@/store/api/comments-api';

const COUNTER_THRESHOLD = MAX_COMMENT_LENGTH - 100;

const createEmptyComment = () => ({ text: '', clientId: randomUUID() });

export function CommentForm({ postId, onSent }: { postId: string; onSent(): void }) {
  const { t } = useTranslation();
  const [createComment] = useCreateCommentMutation();
  const { form, control, submit, submitError, isSubmitting } = useZodForm(
    createCommentSchema,
    createEmptyComment(),
    async (values) => {
      await createComment({ postId, ...values }).unwrap();
      form.reset(createEmptyComment());
      await deleteDraft();
      onSent();
    },
  );
  const { deleteDraft } = useFormDraft(form, { key: `comment/${postId}` });
  const { field, fieldState } = useController({ control, name: 'text' });

  function handleChangeText(text: string) {
    // An edited comment is a new request: the server may have stored the one that seemed to fail.
    if (submitError) form.setValue('clientId', randomUUID());
    field.onChange(text);
    if (text === '') void deleteDraft();
  }

  const characterCount = countCharacters(field.value);
  const errorText = fieldState.error
    ? translateFieldError(fieldState.error.message)
    : submitError && translateError(submitError);
  return (
    <View className="gap-1.5 border-t border-border px-gutter py-3">
      {errorText ? (
        <Text role="alert" variant="caption" tone="danger">
          {errorText}
        </Text>
      ) : null}
      {characterCount > COUNTER_THRESHOLD && (
        <Text variant="caption" tone={characterCount > MAX_COMMENT_LENGTH ? 'danger' : 'muted'}>
          {`${characterCount}/${MAX_COMMENT_LENGTH}`}
        </Text>
      )}
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          label={t('posts.comments.field')}
          placeholder={t('posts.comments.field')}
          value={field.value}
          onChangeText={handleChangeText}
          isInvalid={fieldState.invalid}
          // The field is cleared when the request succeeds, which would discard text typed meanwhile.
          readOnly={isSubmitting}
          className="max-h-28 min-h-11 flex-1 rounded-[22px] py-2.5"
        />
        {isSubmitting ? (
          <View className="size-11 justify-center">
            <Spinner />
          </View>
        ) : (
          <IconButton
            icon="arrow-up"
            tone="onAccent"
            size={44}
            label={t('posts.comments.send')}
            isDisabled={field.value.trim() === ''}
            onPress={submit}
          />
        )}
      </View>
    </View>
  );
}
