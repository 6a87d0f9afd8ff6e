import * as messagesByArea from '@/i18n/messages';

function flattenMessages(node, keyPrefix) {
  return typeof node === 'string'
    ? [[keyPrefix, node]]
    : Object.entries(node).flatMap(([key, child]) =>
        flattenMessages(child, `${keyPrefix}.${key}`),
      );
}

function getPlaceholders(message) {
  return new Set([...message.matchAll(/{{(\w+)/g)].map(match => match[1]));
}

test.each(Object.keys(messagesByArea))(
  'Korean %s messages use only placeholders that English has',
  area => {
    const { en, ko } = messagesByArea[area];
    const englishMessages = new Map(flattenMessages(en, area));

    const unknownPlaceholders = flattenMessages(ko, area).flatMap(
      ([key, message]) =>
        [...getPlaceholders(message)]
          .filter(name => !getPlaceholders(englishMessages.get(key)).has(name))
          .map(name => `${key}: ${name}`),
    );

    expect(unknownPlaceholders).toEqual([]);
  },
);
