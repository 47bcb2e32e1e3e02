import { requestMailedCode } from '../accounts/mailedCodes.js';
import { getRequestLanguage, getTranslator, LANGUAGES } from '../lib/i18n.js';
import { compileTemplate } from '../lib/templates.js';
import { isValidEmail, normalizeEmail } from '../lib/text.js';
import { sendNoticePage, sendWebPage } from '../lib/webPages.js';
import { confirmErasure } from './service.js';

const TEMPLATE_BY_STEP = {
  request: compileTemplate(new URL('templates/request.hbs', import.meta.url)),
  confirm: compileTemplate(new URL('templates/confirm.hbs', import.meta.url)),
};

// Forms bypass the OpenAPI validator, so a field may be missing or repeated.
function readForm(request) {
  const readField = name =>
    typeof request.body?.[name] === 'string' ? request.body[name] : '';
  const { language } = request.query;
  return {
    email: normalizeEmail(readField('email')),
    code: readField('code'),
    language: LANGUAGES.includes(language)
      ? language
      : getRequestLanguage(request),
    ipAddress: request.ip,
  };
}

function sendStep(response, step, { email, code, language }, errorCode) {
  const t = getTranslator(language, 'erasure');
  const text = t(step, { returnObjects: true, email });
  const error = errorCode && t(`errors.${errorCode}`);
  response.status(errorCode ? 422 : 200).set('Cache-Control', 'no-store');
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
    sendStep(response, 'request', form, 'invalid_email');
  }
}

export function registerErasureWebRoutes(router, context) {
  router.get('/erasure', (request, response) => {
    sendStep(response, 'request', readForm(request));
  });

  router.post('/erasure', requireValidEmail, async (request, response) => {
    const form = readForm(request);
    await requestMailedCode(context, { ...form, purpose: 'erasure' });
    sendStep(response, 'confirm', form);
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
        return sendStep(response, 'confirm', form, error.fieldErrors.code);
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
