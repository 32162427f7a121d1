import type { Listing, ListingKind } from '@eloba/contract/listings';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { PillSwitch } from '@/components/ui/pill-switch';
import { useDraftForm } from '@/hooks/common/use-draft-form';
import { useScreenRouter } from '@/hooks/common/use-screen-router';
import { useSubmitListing } from '@/hooks/listings/use-submit-listing';
import { runConfirmedAction } from '@/lib/confirmation';
import { showSubmittedToast } from '@/lib/listings/listing-status';
import { getServices } from '@/lib/services';
import { deleteLocalFile } from '@/lib/upload/local-files';
import { listingFormSchema, type ListingFormValues } from '@/schema/listing.schema';
import { ListingFields } from './listing-fields';
import { getKindOptions } from './listing-options';
import { RejectReason } from './listing-status';

interface ListingEditorProps {
  initialValues: ListingFormValues;
  /** The listing to change. Without it, the editor creates one. */
  listing?: Listing;
}

export function ListingEditor({ initialValues, listing }: ListingEditorProps) {
  const { t } = useTranslation();
  const screenRouter = useScreenRouter();
  const { submitListing, uploadProgress } = useSubmitListing(listing?.id);
  const { form, control, submit, submitError, isSubmitting, deleteDraft } = useDraftForm({
    schema: listingFormSchema,
    defaultValues: initialValues,
    draft: { key: `listings/${listing?.id ?? 'new'}` },
    onSubmit: submitListing,
    onSuccess: leaveEditor,
  });
  const kind = useWatch({ control, name: 'kind' });
  const { isDirty, errors } = form.formState;
  // On a small phone, this notice and the keyboard together leave the fields no room.
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const fieldsError = !isKeyboardOpen &&
    Object.keys(errors).length > 0 && { code: 'invalid_request' };
  const needsReview = kind === 'job' || listing?.isHeld || listing?.status === 'rejected';

  function deleteLocalPhotos(): void {
    for (const photo of form.getValues('photos')) {
      if ('path' in photo) deleteLocalFile(photo).catch(getServices().reportError);
    }
  }

  function leaveEditor(savedListing: Listing): void {
    deleteLocalPhotos();
    showSubmittedToast(savedListing);
    if (listing) screenRouter.goBack();
    else screenRouter.replace(`/listings/${savedListing.id}`);
  }

  function confirmDiscard() {
    const confirmation = {
      title: t('listings.editor.discardTitle'),
      confirmLabel: t('listings.editor.discard'),
      isDestructive: true,
    };
    return runConfirmedAction(confirmation, async () => {
      await deleteDraft();
      deleteLocalPhotos();
      screenRouter.goBack();
    });
  }

  function selectKind(selectedKind: ListingKind) {
    if (selectedKind === kind) return;
    form.setValue('category', null);
    form.setValue('pricePeriod', 'month');
    form.setValue('kind', selectedKind, { shouldDirty: true });
  }

  function getSubmitLabel(): string {
    if (uploadProgress) return t('listings.editor.uploading', uploadProgress);
    if (needsReview && listing?.status !== 'closed') return t('listings.editor.sendForReview');
    return t(listing ? 'common.save' : 'listings.editor.publish');
  }

  return (
    <Screen
      title={t(listing ? 'listings.editor.editTitle' : 'listings.editor.newTitle')}
      isScrollable
      actions={
        isDirty && (
          <IconButton
            icon="trash-outline"
            label={t('listings.editor.discard')}
            isDisabled={isSubmitting}
            onPress={confirmDiscard}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={submitError ?? fieldsError} />
          <Button label={getSubmitLabel()} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      {!listing && <PillSwitch options={getKindOptions()} value={kind} onChange={selectKind} />}
      {listing && <RejectReason listing={listing} />}
      {kind === 'job' && (
        <Notice
          icon="shield-checkmark-outline"
          message={t(
            listing?.status === 'live' ? 'listings.editor.liveJobHint' : 'listings.editor.jobHint',
          )}
        />
      )}
      <ListingFields control={control} />
    </Screen>
  );
}
