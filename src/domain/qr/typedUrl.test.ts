import { parseTypedUrl } from './typedUrl';

describe('parseTypedUrl', () => {
  it.each([
    ['example.com', 'https://example.com'],
    ['  Www.Example.com/Menu \n', 'https://www.example.com/Menu'],
    ['Example. Com', 'https://example.com'],
    ['HTTP://example.com/a%20b?x=1#top', 'http://example.com/a%20b?x=1#top'],
    ['example.com:8080/app', 'https://example.com:8080/app'],
    ['http://printer', 'http://printer'],
    ['example.com/my file.pdf', 'https://example.com/my%20file.pdf'],
    ['example.com?next=https://example.org', 'https://example.com?next=https://example.org'],
    ['münchen.de/straße', 'https://xn--mnchen-3ya.de/stra%C3%9Fe'],
    ['例え。テスト/東京', 'https://xn--r8jz45g.xn--zckzah/%E6%9D%B1%E4%BA%AC'],
    ['ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ／a', 'https://example.com/a'],
    ['Mailto:Hello@example.com', 'mailto:Hello@example.com'],
    ['myapp://Open/Item', 'myapp://Open/Item'],
  ])('reads %j as %s', (typedText, expectedUrl) => {
    expect(parseTypedUrl(typedText)).toBe(expectedUrl);
  });

  it.each(['hello', 'example.', 'my site.com', 'name@example.com', 'https://', 'example,com'])(
    'refuses %j',
    (typedText) => {
      expect(parseTypedUrl(typedText)).toBeNull();
    },
  );
});
