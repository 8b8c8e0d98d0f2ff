/** Shown in the app. The last sentence is worded as the Open Government Licence requires. */
export const catalogCredits = [
  'U.S. Department of Agriculture, Agricultural Research Service, FoodData Central.',
  'Public Health England, McCance and Widdowson’s The Composition of Foods Integrated Dataset 2021. ' +
    'Contains public sector information licensed under the Open Government Licence v3.0.',
] as const;
