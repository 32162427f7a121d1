import { CHAT_CONTACT_PREF, type HelpRequest } from '@eloba/contract/help';

const PHONE_PATTERN = /\+?\d(?:[ ()-]{0,2}\d){6,14}/;

export function getContactDetails({ contactPref }: HelpRequest): string | null {
  return contactPref === CHAT_CONTACT_PREF ? null : contactPref;
}

export function findPhoneNumber(contactDetails: string): string | undefined {
  return contactDetails.match(PHONE_PATTERN)?.[0];
}
