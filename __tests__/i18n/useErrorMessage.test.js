import { ApiError } from '../../src/api/ApiError';
import { useErrorMessage } from '../../src/hooks/useErrorMessage';
import { renderHookWithRuntime } from '../support/renderWithRuntime';

const GENERAL_MESSAGE = 'Une erreur est survenue. Veuillez réessayer.';

test.each([
  [new ApiError({ code: 'not_found' }), 'Ce contenu n’est plus disponible.'],
  ['required', 'Ce champ est obligatoire.'],
  [new ApiError({ code: 'code_of_a_later_server' }), GENERAL_MESSAGE],
  [new TypeError('x is not a function'), GENERAL_MESSAGE],
])('translates %s', async (error, expectedMessage) => {
  const { result } = await renderHookWithRuntime(useErrorMessage, {
    language: 'fr',
  });

  expect(result.current(error)).toBe(expectedMessage);
});

test("finds a code in an area's namespace, and interpolates values", async () => {
  const { runtime, result } = await renderHookWithRuntime(useErrorMessage);
  runtime.i18n.addResource('en', 'reading', 'errors.example', 'Ask {{name}}');

  expect(result.current('example', { name: "N'Diaye" })).toBe("Ask N'Diaye");
});
