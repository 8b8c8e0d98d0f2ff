import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { LinkButton } from '../../components/LinkButton';
import { MacroSplitBar } from '../../components/MacroSplitBar';
import { MemberAvatar } from '../../components/MemberAvatar';
import { NutrientRing } from '../../components/NutrientRing';
import { NutritionSummary } from '../../components/NutritionSummary';
import { Typography } from '../../components/Typography';
import type { MemberIntake } from '../../domain/ledger/memberIntake';
import { macroNames, type NutrientName } from '../../domain/nutrition';
import { targetFieldByNutrient } from '../../domain/targets';
import { useFormats } from '../../hooks/useFormats';

interface KcalBalanceProps {
  kcal: number;
  kcalTarget: number;
  isToday: boolean;
}

/** Being over the target is stated in the same colours as being under it. */
function KcalBalance({ kcal, kcalTarget, isToday }: KcalBalanceProps): ReactElement {
  const { formatInteger } = useFormats();
  const difference = kcalTarget - Math.round(kcal);
  const underText = isToday ? 'to go' : 'under';
  return (
    <Typography variant="secondary" color="foreground-muted" className="py-1">
      <Typography variant="secondaryBold">{formatInteger(Math.abs(difference))}</Typography>
      {` kcal ${difference < 0 ? 'over' : underText}`}
    </Typography>
  );
}

interface MemberCardProps {
  intake: MemberIntake;
  isToday: boolean;
  width: number;
}

export function MemberCard({ intake, isToday, width }: MemberCardProps): ReactElement {
  const navigation = useNavigation();
  const { member, nutrients, targets } = intake;
  const hasTargets = Object.values(targets).some(target => target > 0);

  function renderRing(nutrient: NutrientName): ReactElement {
    return (
      <NutrientRing
        key={nutrient}
        nutrient={nutrient}
        value={nutrients[nutrient]}
        target={targets[targetFieldByNutrient[nutrient]]}
        ownerName={member.name}
      />
    );
  }

  return (
    <Card
      isFlush
      role="group"
      aria-label={`${member.name}’s day`}
      className="pb-3.5 pt-1.5"
      style={{ width }}
    >
      <View className="min-h-touch flex-row flex-wrap content-center items-center gap-x-2">
        <MemberAvatar member={member} size="small" />
        <Typography variant="itemTitle" numberOfLines={1} className="grow basis-20">
          {member.name}
        </Typography>
        {targets.kcalTarget > 0 && (
          <KcalBalance kcal={nutrients.kcal} kcalTarget={targets.kcalTarget} isToday={isToday} />
        )}
        {!hasTargets && isToday && (
          <LinkButton
            label="Set targets"
            accessibilityLabel={`Set targets for ${member.name}`}
            onPress={() => navigation.navigate('MemberEditor', { memberId: member.id })}
          />
        )}
      </View>
      {hasTargets ? (
        <View className="grow flex-row flex-wrap content-center items-center justify-center gap-y-2">
          {renderRing('kcal')}
          <View className="max-w-full grow flex-row flex-wrap justify-around gap-x-0.5 pl-1.5">
            {macroNames.map(renderRing)}
          </View>
        </View>
      ) : (
        <View className="grow justify-center gap-3 pb-1">
          <NutritionSummary nutrients={nutrients} caption={isToday ? 'eaten so far' : 'eaten'} />
          <MacroSplitBar nutrients={nutrients} />
        </View>
      )}
    </Card>
  );
}
