import type { Locator } from '@playwright/test';

/** Taps `button` and returns the URL, such as `tel:112`, that the app hands to the system. */
export async function captureExternalUrl(button: Locator): Promise<string> {
  const capture = await button.page().evaluateHandle(() => ({
    url: new Promise<string>((resolve) => {
      navigation.onnavigate = (event) => {
        if (event.destination.sameDocument) return;
        event.preventDefault();
        resolve(event.destination.url);
      };
    }),
  }));
  await button.tap();
  return capture.evaluate(({ url }) => url);
}
