import { convertUnit } from 'parse-ingredient';

import { foldSpelling, splitWords } from '../../search/spelling';
import type { LineUnit } from '../amount';

export interface UnitDefinition {
  unit: LineUnit;
  /** Comma-separated. Plurals and other romanisations match without being listed. */
  names: string;
  /** Multiplies the quantity: a dozen is 12 pieces. */
  factor?: number;
  /** The word has no fixed size, so the user picks one of these. */
  choices?: LineUnit[];
  /** The word means one piece of bread or cheese, but only part of a vegetable. */
  isPart?: boolean;
  /** The word means one of the unit when no number precedes it: "pinch of salt". */
  impliesOne?: boolean;
  /** Joins the food's name: the chickpeas in a can are canned, not dry. */
  impliedWord?: string;
}

const SPOON = ['spoon', 'chammach', 'chamach', 'chamcha', 'चम्मच', 'चमच्च', 'चमच'];
const SMALL = ['small', 'chota', 'choti', 'chote', 'छोटा', 'छोटी', 'छोटे'];
const LARGE = ['big', 'large', 'bada', 'badi', 'bade', 'बड़ा', 'बड़ी', 'बड़े'];

function listSpoonNames(sizes: string[]): string {
  return sizes.flatMap(size => SPOON.map(spoon => `${size} ${spoon}`)).join();
}

const UNIT_DEFINITIONS: UnitDefinition[] = [
  { unit: 'g', names: 'g, gm, gr, grm, gram, gramme, ग्राम, ग्राम्स, ग्रा' },
  { unit: 'kg', names: 'kg, kilo, kilogram, kilo gram, किलो, किलोग्राम, किग्रा' },
  { unit: 'ml', names: 'ml, millilitre, milliliter, मिली, मिलीलीटर, एमएल' },
  { unit: 'l', names: 'l, lt, ltr, litre, liter, लीटर' },
  { unit: 'tsp', names: 'tsp, tspn, teaspoon, teaspoonful, tea spoon, टीस्पून, टी स्पून' },
  { unit: 'tsp', names: listSpoonNames(SMALL) },
  { unit: 'tbsp', names: 'tbsp, tbs, tbl, tblsp, tbspn, tablespoon, tablespoonful, table spoon' },
  { unit: 'tbsp', names: `टेबलस्पून, टेबल स्पून, ${listSpoonNames(LARGE)}` },
  { unit: 'tsp', names: `t, spoonful, ${SPOON.join()}`, choices: ['tsp', 'tbsp'] },
  { unit: 'cup', names: 'cup, c, cupful, teacup, pyala, कप, प्याला' },
  { unit: 'katori', names: 'katori, katoriyan, vati, bowl, कटोरी, कटोरियां, वाटी' },
  { unit: 'glass', names: 'glass, glasses, gilas, tumbler, गिलास, ग्लास' },
  { unit: 'piece', names: 'piece, pc, no, nos, number, pod, stick, strand, tukda, tukde, nag' },
  { unit: 'piece', names: 'टुकड़ा, टुकड़े, नग, पीस' },
  { unit: 'piece', names: 'dozen, darjan, दर्जन', factor: 12 },
  { unit: 'piece', names: 'slice, cube, wedge, floret, ring, chunk, स्लाइस', isPart: true },
  {
    unit: 'piece',
    names: 'packet, pack, pkt, bottle, box, block, bar, पैकेट',
    choices: ['g', 'ml'],
  },
  { unit: 'piece', names: 'can, tin', choices: ['g', 'ml'], impliedWord: 'canned' },
  { unit: 'piece', names: 'head, bulb, ball, lump, ganth, गांठ', choices: ['g', 'tbsp'] },
  {
    unit: 'katori',
    names: 'plate, ladle, scoop, serving, karchi, प्लेट',
    choices: ['katori', 'cup'],
  },
  { unit: 'g', names: 'pav, pao, पाव', factor: 250, choices: ['g'] },
  { unit: 'g', names: 'oz, ounce', factor: convertUnit(1, 'ounce', 'gram') ?? undefined },
  { unit: 'g', names: 'lb, pound', factor: convertUnit(1, 'pound', 'gram') ?? undefined },
  { unit: 'ml', names: 'drop, boond, बूंद, बूंदें', factor: 0.05 },
  { unit: 'pinch', names: 'pinch, dash, chutki, चुटकी', impliesOne: true },
  { unit: 'clove', names: 'clove, kali, kaliyan, long, कली, कलियां, लॉन्ग' },
  { unit: 'inch', names: 'inch, इंच' },
  { unit: 'inch', names: 'cm', factor: 0.4 },
  { unit: 'sprig', names: 'sprig, stalk, stem, twig, tehni, टहनी, टहनियां, डंडी', impliesOne: true },
  { unit: 'bunch', names: 'bunch, bundle, gaddi, guccha, गड्डी, गुच्छा', impliesOne: true },
  {
    unit: 'handful',
    names: 'handful, hand full, handfull, fistful, mutthi, मुट्ठी, मुठ्ठी',
    impliesOne: true,
  },
];

const definitionsByName = new Map(
  UNIT_DEFINITIONS.flatMap(definition =>
    definition.names
      .split(',')
      .map(name => [splitWords(name).map(foldSpelling).join(' '), definition] as const),
  ),
);

/** Matches whole words only, so "gram" is not found in "gramflour". */
export function findUnitDefinition(words: readonly string[]): UnitDefinition | undefined {
  return definitionsByName.get(words.map(foldSpelling).join(' '));
}
