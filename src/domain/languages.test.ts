import { matchLanguage } from './languages';

it.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['nl-NL', 'fr-BE'], 'fr'],
  [['fi-FI'], 'en'],
])('matches the language tags %j to %s', (tags, expected) => {
  expect(matchLanguage(tags)).toBe(expected);
});
