import { readFileSync } from 'node:fs';
import Handlebars from 'handlebars';

/** Compiles the Handlebars file at `templateUrl` to a function from data to HTML. */
export function compileTemplate(templateUrl) {
  return Handlebars.compile(readFileSync(templateUrl, 'utf8'));
}
