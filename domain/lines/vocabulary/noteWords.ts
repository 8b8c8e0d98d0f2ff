import { splitWords } from '../../search/spelling';

/** These end the food's name and start a note: "oil | for frying", "onion | cut into rings". */
export const noteStartWords = new Set(
  splitWords(`for to as if into in with without according adjust per from at cut soaked
    overnight pureed swad swadanusar swaad jarurat zarurat स्वाद स्वादानुसार स्वादनुसार आवश्यकता
    आवश्यकतानुसार प्रयोग ज़रूरत जरूरत ज़रुरत जरुरत talne तलने गार्निश सजाने`),
);

/** These say that the cook does not measure the ingredient. */
export const unmeasuredWords = new Set(
  splitWords(`taste required needed need use optional few little some bit garnish garnishing
    sprinkle swad swaad swadanusar anusar thoda thodi स्वाद स्वादानुसार स्वादनुसार अनुसार
    आवश्यकतानुसार थोड़ा थोड़ी थोड़े कुछ गार्निश सजाने`),
);

/** "a few sprigs" is not one sprig. */
export const vagueCountWords = new Set(['few', 'some', 'kuch', 'कुछ']);

/** A note with one of these compares the amount to another food: "tamarind, lemon sized". */
export const sizeWords = new Set(['size', 'sized', 'आकार']);

export const alternativeWords = new Set(['/', 'or', 'ya', 'या']);

export const conjunctionWords = new Set(['&', '+', 'and', 'aur', 'और']);

export const additionWords = new Set([...conjunctionWords, 'with']);

/** A line with no amount that starts with one of these is a heading. */
export const headingWords = new Set(
  splitWords(`for to ingredient ingredients other main method instructions directions serves
    servings tadka tempering seasoning garnish marinade marination samagri सामग्री विधि तड़का`),
);
