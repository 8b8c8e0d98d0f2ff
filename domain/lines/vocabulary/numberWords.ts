import { splitWords } from '../../search/spelling';

const WORDS_BY_NUMBER = {
  '1/4': 'quarter chauthai चौथाई',
  '1/2': 'half aadha adha aadhi adhi aadhe आधा आधी आधे',
  '3/4': 'pauna paun paune पौना पौन पौने',
  '1': 'a an one ek एक',
  '1.25': 'sawa sava सवा',
  '1.5': 'dedh derh ded dhed डेढ़ डेढ',
  '2': 'two couple do दो',
  '2.5': 'dhai dhaai adhai ढाई',
  '3': 'three teen तीन',
  '4': 'four char chaar चार',
  '5': 'five paanch panch पांच पाँच',
  '6': 'six chhe chhah छह छः छे',
  '7': 'seven saat सात',
  '8': 'eight aath आठ',
  '9': 'nine nau नौ',
  '10': 'ten das दस',
  '11': 'eleven',
  '12': 'twelve barah बारह',
  '15': 'fifteen pandrah पंद्रह',
  '20': 'twenty bees बीस',
  '50': 'fifty pachas पचास',
  '100': 'hundred sau सौ',
};

export const numberByWord = new Map(
  Object.entries(WORDS_BY_NUMBER).flatMap(([number, words]) =>
    splitWords(words).map(word => [word, number] as const),
  ),
);

export const rangeWords = new Set(['to', 'or', 'se', 'ya', 'से', 'या']);

/** Amounts of several words, and what to read in their place. Each pattern matches whole words. */
export const numberPhrases: readonly (readonly [pattern: string, replacement: string])[] = [
  ['(juice|zest) (?:of|from) (.*?) (lemon|lime|orange)s?', '$2 $3 $1'],
  ['a (few|little|bit|couple)', '$1'],
  ['(?:and|&) (?:a )?half', '1/2'],
  ['(?:and|&) (?:a )?quarter', '1/4'],
  ['(\\d+) (?:and|&) (\\d/\\d)', '$1 $2'],
  ['three (?:quarters?|fourths?)', '3/4'],
  ['two thirds?', '2/3'],
  ['(?:a|one) third', '1/3'],
  ['(?:a|one|ek|एक) (?:quarter|fourth|chauthai|चौथाई)', '1/4'],
  ['(?:a|one) half', '1/2'],
  ['(half|quarter|\\d/\\d)(?: of)? an?', '$1'],
  ['(?:pav|paav|pao|पाव) (kilo|kg|किलो|cup|कप|litre|liter|लीटर|chammach|चम्मच)', '1/4 $1'],
  ['(?:paune|पौने) (?:do|दो)', '1.75'],
  ['(?:sawa|सवा) (?:do|दो)', '2.25'],
  ['(?:sadhe|saadhe|साढ़े) (\\S+)', '$1 1/2'],
  ['(?:dedh|डेढ़) (?:sau|सौ)', '150'],
  ['(?:do|दो) (?:sau|सौ)', '200'],
  ['(?:dhai|ढाई) (?:sau|सौ)', '250'],
];
