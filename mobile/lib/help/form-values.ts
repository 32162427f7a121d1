import {
  CHAT_CONTACT_PREF,
  type CreateHelpRequestInput,
  type HelpRequest,
} from '@eloba/contract/help';
import type { HelpFormValues } from '@/schema/help-request.schema';
import { findPosition } from '../location';
import { getContactDetails } from './contact';

export function toFormValues(request: HelpRequest): HelpFormValues {
  const { category, urgency, city, text, hasPreciseLocation } = request;
  const contactDetails = getContactDetails(request);
  return {
    category,
    urgency,
    city,
    text,
    contactPref: contactDetails ?? '',
    sharesContact: contactDetails !== null,
    sharesLocation: hasPreciseLocation,
  };
}

async function resolveCoordinates(sharesLocation: boolean, editedRequest?: HelpRequest) {
  // An edit keeps the position that was shared, because the author may have moved since.
  if (editedRequest?.hasPreciseLocation) return sharesLocation ? null : { lat: null, lng: null };
  return sharesLocation ? findPosition() : null;
}

/** Builds the request body. It holds a position or contact details only if the member chose so. */
export async function buildRequestInput(
  values: HelpFormValues,
  editedRequest?: HelpRequest,
): Promise<CreateHelpRequestInput> {
  return {
    category: values.category,
    urgency: values.urgency,
    cityId: values.city.id,
    text: values.text,
    contactPref: values.sharesContact ? values.contactPref : CHAT_CONTACT_PREF,
    ...(await resolveCoordinates(values.sharesLocation, editedRequest)),
  };
}
