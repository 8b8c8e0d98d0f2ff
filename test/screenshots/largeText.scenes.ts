import { test } from '../e2e/support/fixtures';
import { largeTextScreens } from '../e2e/support/largeTextScreens';
import { defineScenes } from './defineScenes';

test.use({ fontScale: 2 });

defineScenes(largeTextScreens);
