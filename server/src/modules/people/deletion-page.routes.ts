import { createSessionSchema } from '@eloba/contract/auth';
import { type Language, languageSchema } from '@eloba/contract/common';
import { DELETION_PAGE_PATH } from '@eloba/contract/people';
import { createTextSchema } from '@eloba/contract/text';
import type { FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { HttpApp } from '../../platform/http/app';
import { getPageLanguage, type Html, sendHtmlPage } from '../../platform/http/html-page';
import { parseInput } from '../../platform/validation';
import { sendCode } from '../auth/auth.codes';
import { DELETION_PAGE_TEXTS } from './deletion-page.texts';
import { renderAddressForm, renderCodeForm, renderOutcome } from './deletion-page.views';
import { deleteAccountWithCode } from './people.deletion';

const querystring = z.object({ language: languageSchema.optional() });
/** The first form posts `address`, and the second adds `code`. */
const formSchema = z.object({
  address: createTextSchema({ max: 1000 }),
  code: createTextSchema({ max: 1000 }).optional(),
});

function sendPage(reply: FastifyReply, language: Language, body: Html) {
  return sendHtmlPage(reply, { language, title: DELETION_PAGE_TEXTS[language].title, body });
}

/** The page that app stores require: it deletes an account without the app or a session. */
export function registerDeletionPageRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: 'public' } as const;

  app.get(DELETION_PAGE_PATH, { config, schema: { querystring } }, (request, reply) => {
    const language = request.query.language ?? getPageLanguage(request);
    return sendPage(reply, language, renderAddressForm(language));
  });

  // The plugin scope keeps form bodies away from the JSON routes.
  app.register(async (scope) => {
    scope.addContentTypeParser<string>(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
    );

    scope
      .withTypeProvider<ZodTypeProvider>()
      .post(
        DELETION_PAGE_PATH,
        { config, schema: { querystring, body: formSchema } },
        async (request, reply) => {
          const language = request.query.language ?? getPageLanguage(request);
          const { address, code } = request.body;
          try {
            if (code === undefined) {
              const delivery = await sendCode(
                context,
                'deletion',
                { address, language },
                request.ip,
              );
              return sendPage(reply, language, renderCodeForm(language, delivery.address));
            }
            const input = parseInput(createSessionSchema, request.body);
            const wasDeleted = await deleteAccountWithCode(context, input);
            return sendPage(reply, language, renderOutcome(language, wasDeleted));
          } catch (error) {
            if (!(error instanceof ApiError)) throw error;
            const renderForm = code === undefined ? renderAddressForm : renderCodeForm;
            const form = renderForm(language, address, error.code);
            return sendPage(reply.status(error.status), language, form);
          }
        },
      );
  });
}
