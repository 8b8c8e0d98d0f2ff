import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DayKey } from '../domain/days';

export type TabRoutes = {
  /** Without `dayKey`, the screen follows the current date. */
  Today: { dayKey?: DayKey } | undefined;
  Ledger: undefined;
  Insights: undefined;
  Settings: undefined;
};

/** The screens that open Ingredient search, through `useIngredientPicker`. */
export type PickerCaller = 'BatchEditor' | 'StandaloneFood' | 'ChangeFood';

type PickerResult = { pickedIngredientId?: string };

export type StackRoutes = {
  Welcome: undefined;
  Setup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  BatchEditor:
    | ({
        batchId?: string;
        sourceBatchId?: string;
        templateId?: string;
        dayKey?: DayKey;
      } & PickerResult)
    | undefined;
  BatchDetail: { batchId: string; dayKey?: DayKey };
  /** `memberId` is the member who gets a portion of a dish that has no history. */
  LogServing: { batchId?: string; dayKey?: DayKey; memberId?: string } | undefined;
  /** With `isPartOfMeal`, saving returns to the unsaved Log serving form instead of Today. */
  StandaloneFood:
    ({ dayKey?: DayKey; memberId?: string; isPartOfMeal?: boolean } & PickerResult) | undefined;
  ChangeFood: { servingId: string } & PickerResult;
  ServingDetail: { servingId: string };
  MemberEditor: { memberId?: string } | undefined;
  Ingredients: undefined;
  IngredientSearch: { caller: PickerCaller; query: string };
  /** With `caller`, a new ingredient is returned to that screen. */
  IngredientEditor: { ingredientId?: string; name?: string; caller?: PickerCaller };
  Reminders: undefined;
  ReminderEditor: { reminderId?: string } | undefined;
  Export: undefined;
  Upgrade: undefined;
  SignIn: { email?: string } | undefined;
  SignInCode: { email: string };
  RestoreBackup: undefined;
  Backup: undefined;
  DeleteAccount: undefined;
};

export type StackRouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabRouteProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    /** Types `useNavigation()` everywhere. */
    interface RootParamList extends StackRoutes {}
  }
}
