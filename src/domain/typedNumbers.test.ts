import { parseTypedNumber } from './typedNumbers';

const wholeRule = { minimum: 1, maximum: 50_000 };
const decimalRule = { minimum: -45, maximum: 100, allowsFraction: true };

it.each(['1000', '1,000', '1.000', '1 000', '1\u202f000', '1’000', ' 1000 ', '１０００', '01000'])(
  'reads %j as 1000 in a whole-number field',
  (text) => {
    expect(parseTypedNumber(text, wholeRule)).toEqual({ value: 1000, problem: null });
  },
);

it.each([
  ['1.5', 'fraction'],
  ['1,50', 'fraction'],
  ['0.500', 'fraction'],
  ['', 'not-a-number'],
  ['1e3', 'not-a-number'],
  ['abc', 'not-a-number'],
  ['0', 'out-of-range'],
  ['-5', 'out-of-range'],
  ['50,001', 'out-of-range'],
])('refuses %j in a whole-number field as %s', (text, expectedProblem) => {
  expect(parseTypedNumber(text, wholeRule).problem).toBe(expectedProblem);
});

it.each([
  ['3.5', 3.5],
  ['3,5', 3.5],
  [',5', 0.5],
  ['3.', 3],
  ['−2,5', -2.5],
])('reads %j as %d in a decimal field', (text, expected) => {
  expect(parseTypedNumber(text, decimalRule)).toEqual({ value: expected, problem: null });
});
