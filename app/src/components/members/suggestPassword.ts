import { getRandomBytes } from 'expo-crypto';

// No look-alikes, and no vowels to spell a word with. Each length divides 256, so all are as likely.
const LETTERS = 'bcdfghkmnprstvyz';
const DIGITS = '23456789';

function fourOf(alphabet: string): string {
  return Array.from(getRandomBytes(4), (byte) => alphabet[byte % alphabet.length]).join('');
}

/** A random password that is easy to read out and to type, such as `kmtr-4827-pdzs`. */
export function suggestPassword(): string {
  return [LETTERS, DIGITS, LETTERS].map(fourOf).join('-');
}
