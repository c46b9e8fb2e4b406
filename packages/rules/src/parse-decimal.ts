// The zero of each set of digits that phone keypads type, from Arabic-Indic to Khmer.
const ZEROS = [...'٠۰०০੦૦୦௦౦೦൦๐໐༠၀០'].map((zero) => zero.charCodeAt(0));

const DECIMAL_MARKS = /[,٫。]/g;
const PLAIN_DECIMAL = /^(\d+\.?\d*|\.\d+)$/;

/** Reads a number as people type it: "0,85", " .85 ", "٠٫٨٥". Anything else gives null. */
export function parseDecimal(text: string): number | null {
  const plain = [...text.normalize('NFKC').trim()]
    .map(toWesternDigit)
    .join('')
    .replace(DECIMAL_MARKS, '.')
    .replace(/ *\. */, '.');
  return PLAIN_DECIMAL.test(plain) ? Number(plain) : null;
}

function toWesternDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((candidate) => code >= candidate && code <= candidate + 9);
  return zero === undefined ? character : String(code - zero);
}
