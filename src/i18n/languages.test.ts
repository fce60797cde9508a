import { chooseLanguage } from './languages';

test.each([
  ['system', ['de-AT', 'en-US'], 'de', 'de-AT'],
  ['system', ['sv-SE', 'fr-CA'], 'fr', 'fr-CA'],
  ['system', ['sv-SE'], 'en', 'en'],
  ['system', ['pt-PT'], 'pt-BR', 'pt-PT'],
  ['system', ['zh-Hans-CN'], 'zh-Hans', 'zh-Hans-CN'],
  ['system', ['in-ID'], 'id', 'in-ID'],
  ['es', ['en-GB', 'es-MX'], 'es', 'es-MX'],
  ['ja', ['en-GB'], 'ja', 'ja'],
  ['tlh', ['ko-KR'], 'ko', 'ko-KR'],
])('%s on a device set to %j is %s, formatted as %s', (preference, tags, language, locale) => {
  expect(chooseLanguage(preference, tags)).toEqual({ language, locale });
});
