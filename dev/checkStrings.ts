import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { en } from '../src/i18n/locales/en';

/** Their keys come from the OpenAPI file, and the type check keeps them complete. */
const API_NAMESPACES = /^(enums|errors|fields)\./;
/** A plural form or a context, such as _one. */
const VARIANT_SUFFIX = /_(one|other|automatic)$/;
const KEY_LITERAL = /['`](\w+\.(?:[\w.]|\$\{[^}]*\})+)['`]/g;
const INTERPOLATION = /\$\{[^}]*\}/g;

function listKeys(strings: object, prefix = ''): string[] {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(VARIANT_SUFFIX, '')
      : listKeys(value, `${prefix}${name}.`),
  );
}

/** Returns a pattern for each dotted literal in source. An interpolation matches one segment, and a plain literal the keys below it too. */
function listKeyPatterns(source: string): RegExp[] {
  return [...source.matchAll(KEY_LITERAL)].map(([, literal]) => {
    const parts = literal
      .split(INTERPOLATION)
      .map(part => part.replace(/\./g, '\\.'));
    return new RegExp(
      parts.length > 1 ? `^${parts.join('\\w+')}$` : `^${parts[0]}(\\.|$)`,
    );
  });
}

const patterns = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter(path => /\.tsx?$/.test(path))
  .flatMap(path => listKeyPatterns(readFileSync(join('src', path), 'utf8')));

for (const key of new Set(listKeys(en))) {
  if (
    !API_NAMESPACES.test(key) &&
    !patterns.some(pattern => pattern.test(key))
  ) {
    console.error(`No file in src/ uses the string ${key}`);
    process.exitCode = 1;
  }
}
