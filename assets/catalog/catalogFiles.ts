import type { CatalogFiles } from '../../domain/catalog/catalog';
import ambiguousNames from './ambiguousNames.json';
import breads from './foods/breads.json';
import condiments from './foods/condiments.json';
import dairy from './foods/dairy.json';
import dishes from './foods/dishes.json';
import drinks from './foods/drinks.json';
import eggs from './foods/eggs.json';
import fish from './foods/fish.json';
import flours from './foods/flours.json';
import fruits from './foods/fruits.json';
import grains from './foods/grains.json';
import greens from './foods/greens.json';
import herbs from './foods/herbs.json';
import meat from './foods/meat.json';
import nuts from './foods/nuts.json';
import oils from './foods/oils.json';
import pulses from './foods/pulses.json';
import snacks from './foods/snacks.json';
import spices from './foods/spices.json';
import sweeteners from './foods/sweeteners.json';
import vegetables from './foods/vegetables.json';
import templates from './templates.json';

export const catalogFiles: CatalogFiles = {
  foods: {
    pulses,
    grains,
    flours,
    vegetables,
    greens,
    herbs,
    spices,
    fruits,
    nuts,
    dairy,
    oils,
    eggs,
    meat,
    fish,
    sweeteners,
    condiments,
    breads,
    dishes,
    snacks,
    drinks,
  },
  ambiguousNames,
};

export const templateFile: unknown[] = templates;
