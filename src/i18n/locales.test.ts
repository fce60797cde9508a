import { readdirSync, readFileSync } from 'node:fs';

import { LANGUAGES } from './languages';

const flatten = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const textsOf = (language) => Object.fromEntries(flatten(require(`./locales/${language}.json`)));
const english = textsOf('en');
const stem = (key) => key.replace(/_(zero|one|two|few|many|other)$/, '');
const placeholders = (text) =>
  [...text.matchAll(/{{(\w+)}}/g)]
    .map(([, name]) => name)
    .filter((name) => name !== 'count')
    .sort();

test.each(Object.keys(LANGUAGES))(
  '%s has every key, its own plural forms and the same placeholders',
  (language) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const wanted = Object.keys(english).flatMap((key) =>
      key === stem(key) ? key : pluralCategories.map((form) => `${stem(key)}_${form}`),
    );
    const texts = textsOf(language);
    expect(Object.keys(texts).sort()).toEqual([...new Set(wanted)].sort());
    for (const [key, text] of Object.entries(texts)) {
      expect([key, placeholders(text)]).toEqual([
        key,
        placeholders(english[stem(key)] ?? english[`${stem(key)}_other`]),
      ]);
    }
    const untranslated = Object.keys(texts).filter((key) => texts[key] === english[key]);
    expect(language === 'en' || untranslated.length < 40).toBe(true);
  },
);

test('every key is used', () => {
  const paths = readdirSync('src', { recursive: true }).filter((name) =>
    /(?<!\.test)\.tsx?$/.test(name),
  );
  const source = paths.map((name) => readFileSync(`src/${name}`, 'utf8')).join('\n');
  const isUsed = (key) => {
    const [, parent, leaf] = /(.*)\.(.*)/.exec(key);
    // A key may be picked from its group by a typed value, which then stands in the source too.
    return (
      source.includes(`'${key}'`) ||
      (source.includes(`\`${parent}.\${`) && source.includes(`'${leaf}'`))
    );
  };
  const usedByAppConfig = ['system.microphonePrompt'];
  expect(
    Object.keys(english)
      .map(stem)
      .filter((key) => !isUsed(key)),
  ).toEqual(usedByAppConfig);
});
