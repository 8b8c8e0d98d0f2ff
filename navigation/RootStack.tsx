import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAllMembers } from '../hooks/useMembers';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ReminderEditorScreen } from '../screens/reminders/ReminderEditorScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { BatchEditorScreen } from '../screens/batchEditor/BatchEditorScreen';
import { IngredientEditorScreen } from '../screens/ingredients/IngredientEditorScreen';
import { IngredientSearchScreen } from '../screens/ingredients/IngredientSearchScreen';
import { OwnIngredientsScreen } from '../screens/ingredients/OwnIngredientsScreen';
import { MemberEditorScreen } from '../screens/settings/MemberEditorScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactElement {
  const isSetupComplete = useAllMembers().length > 0;
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {isSetupComplete ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Ingredients" component={OwnIngredientsScreen} />
          <Stack.Screen name="IngredientSearch" component={IngredientSearchScreen} />
          <Stack.Screen name="IngredientEditor" component={IngredientEditorScreen} />
          {/* Forms slide up but are not native modals, which on iOS would cover the toast. */}
          <Stack.Group
            screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          >
            <Stack.Screen name="BatchEditor" component={BatchEditorScreen} />
            <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
            <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Setup" component={SetupScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
