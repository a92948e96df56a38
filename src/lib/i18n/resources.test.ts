import { createI18n } from './createI18n';
import { resources } from './resources';

function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const entries = listMessages(resources[language].translation)
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key, [...new Set(text.match(/\{\{.+?\}\}/g))].sort()]);
  return Object.fromEntries(entries);
}

test('each Japanese message has the placeholders of the English one', () => {
  expect(getPlaceholdersByKey('ja')).toEqual(getPlaceholdersByKey('en'));
});

test('a name that looks like markup or a placeholder is shown as typed', () => {
  const name = '<Ii & Honda> {{count}} $t(common.add) $&';

  expect(createI18n('en').t('common.remove', { name })).toBe(`Remove ${name}`);
});

test.each([
  ['en', 1, '1 record'],
  ['en', 2, '2 records'],
  ['ja', 1, '1件'],
])(
  '%s counts %i as "%s" without Intl.PluralRules, which Hermes lacks',
  (language, count, expected) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    expect(createI18n(language).t('tags.recordCount', { count })).toBe(expected);
  },
);
