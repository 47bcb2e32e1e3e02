import { findMailedCode, requestMailedCode } from '../accounts/mailedCodes.js';
import { getTranslator } from '../lib/i18n.js';
import { compileTemplate } from '../lib/templates.js';
import { isUuid, isValidEmail, normalizeEmail } from '../lib/text.js';
import {
  getPageLanguage,
  sendNoticePage,
  sendWebPage,
} from '../lib/webPages.js';
import { confirmErasure } from './service.js';

const TEMPLATE_BY_STEP = {
  request: compileTemplate(new URL('templates/request.hbs', import.meta.url)),
  confirm: compileTemplate(new URL('templates/confirm.hbs', import.meta.url)),
};

// Forms bypass the OpenAPI validator, so a field may be missing or repeated.
function readForm(request) {
  const readField = name =>
    typeof request.body?.[name] === 'string' ? request.body[name] : '';
  return {
    email: normalizeEmail(readField('email')),
    code: readField('code'),
    language: getPageLanguage(request),
    ipAddress: request.ip,
  };
}

function sendStep(response, step, { email, code, language }, errorCode) {
  const t = getTranslator(language, 'erasure');
  const text = t(step, { returnObjects: true, email });
  const error = errorCode && t(`errors.${errorCode}`);
  response.set('Cache-Control', 'no-store');
  sendWebPage(response, {
    language,
    title: text.title,
    contentHtml: TEMPLATE_BY_STEP[step]({ text, email, code, language, error }),
  });
}

function requireValidEmail(request, response, next) {
  const form = readForm(request);
  if (isValidEmail(form.email)) {
    next();
  } else {
    sendStep(response.status(422), 'request', form, 'invalid_email');
  }
}

export function registerErasureWebRoutes(router, context) {
  router.get('/erasure', (request, response) => {
    sendStep(response, 'request', readForm(request));
  });

  router.post('/erasure', requireValidEmail, async (request, response) => {
    const form = readForm(request);
    try {
      const id = await requestMailedCode(context, {
        ...form,
        purpose: 'erasure',
      });
      // A phone may reload the page on return from the mail app, and a repeated
      // POST would replace the code. The id keeps the address out of the URL.
      response.redirect(
        303,
        `/web/erasure/confirm?id=${id}&language=${form.language}`,
      );
    } catch (error) {
      if (error.code !== 'rate_limited') {
        throw error;
      }
      // The latest code may still be valid.
      sendStep(
        response.status(429).set(error.headers),
        'confirm',
        form,
        error.code,
      );
    }
  });

  router.get('/erasure/confirm', async (request, response) => {
    const form = readForm(request);
    const id = isUuid(request.query.id) ? request.query.id : null;
    const mailedCode = await findMailedCode(context.database, {
      id,
      purpose: 'erasure',
    });
    sendStep(response, mailedCode ? 'confirm' : 'request', {
      ...form,
      email: mailedCode?.email,
    });
  });

  router.post(
    '/erasure/confirm',
    requireValidEmail,
    async (request, response) => {
      const form = readForm(request);
      try {
        await confirmErasure(context, form);
      } catch (error) {
        if (!error.fieldErrors?.code) {
          throw error;
        }
        return sendStep(response.status(422), 'confirm', form, 'invalid_code');
      }
      const t = getTranslator(form.language, 'erasure');
      sendNoticePage(response, {
        language: form.language,
        title: t('done.title'),
        text: t('done.text'),
      });
    },
  );
}
