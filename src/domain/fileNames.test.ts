import { createOutputBaseName, createUniqueFileName } from './fileNames';

it.each([
  ['IMG_1.HEIC', 'IMG_1-small'],
  ['Scan 2024.05.17', 'Scan 2024.05.17-small'],
  ['../../secret.png', '_.._secret-small'],
  ['a:b*c?.jpg', 'a_b_c_-small'],
  ['100% #1.jpg', '100_ _1-small'],
  ['夕焼け.jpg', '夕焼け-small'],
  ['.jpg', 'pixtuck-small'],
])('names the output of %j as %j', (inputName, expected) => {
  expect(createOutputBaseName(inputName, 'small')).toBe(expected);
});

it('keeps a long name within the 255 bytes of a file system', () => {
  expect(Buffer.byteLength(`${createOutputBaseName('🌅'.repeat(200), 'compressed')}-20.tiff`)).toBeLessThan(
    255,
  );
});

it('numbers a name that is in use, whatever its case', () => {
  expect(createUniqueFileName('a', 'jpg', ['A.JPG', 'a-2.jpg'])).toBe('a-3.jpg');
});
