import type { HttpApp } from '@eloba/server/platform/http/app';

/** A browser's media elements cannot send headers, so the browser entry puts the token in the URL. */
export function acceptMediaTokenInQuery(app: HttpApp): void {
  app.addHook('onRequest', async (request) => {
    const { access_token: token } = request.query as { access_token?: string };
    if (token) request.headers.authorization = `Bearer ${token}`;
  });
}
