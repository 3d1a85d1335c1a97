export interface NumberRule {
  minimum: number;
  maximum: number;
  allowsFraction?: boolean;
}

export type TypedNumber =
  { value: number; problem: null | 'out-of-range' } | { value: null; problem: 'not-a-number' | 'fraction' };

const WHOLE_NUMBER = /^-?\d+$/;
const GROUPED_WHOLE_NUMBER = /^-?[1-9]\d{0,2}([.,'’]\d{3})+$/;
const DECIMAL_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

function checkRange(value: number, rule: NumberRule): TypedNumber {
  return { value, problem: value < rule.minimum || value > rule.maximum ? 'out-of-range' : null };
}

/** Reads a number as people type it. A whole-number field reads `1,000` and `1.000` as 1000. */
export function parseTypedNumber(text: string, rule: NumberRule): TypedNumber {
  // NFKC turns the full-width digits of CJK keyboards into ASCII.
  const compactText = text.normalize('NFKC').replace(/\s/g, '').replace('−', '-');
  if (!rule.allowsFraction && (WHOLE_NUMBER.test(compactText) || GROUPED_WHOLE_NUMBER.test(compactText))) {
    return checkRange(Number(compactText.replace(/[^\d-]/g, '')), rule);
  }
  if (!DECIMAL_NUMBER.test(compactText)) return { value: null, problem: 'not-a-number' };
  if (!rule.allowsFraction) return { value: null, problem: 'fraction' };
  return checkRange(Number(compactText.replace(',', '.')), rule);
}
