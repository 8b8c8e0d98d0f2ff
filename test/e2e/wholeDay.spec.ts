import { getButton, getField, tapButton } from './support/controls';
import { savePot } from './support/editor';
import { expect, test } from './support/fixtures';
import { chooseBatch, openStandaloneFood } from './support/serving';

const MAX_ACTION_COUNT = 80;

/** Cooks known dishes one after another, and ends in Log serving with all of them chosen. */
async function cookAndChoose(page, dishNames) {
  for (const [index, dishName] of dishNames.entries()) {
    await tapButton(page, 'Cook a pot');
    await tapButton(page, new RegExp(`^${dishName},`));
    await savePot(page);
    await tapButton(page, index === dishNames.length - 1 ? 'Log serving' : 'Back');
  }
  for (const dishName of dishNames.slice(0, -1)) {
    await chooseBatch(page, dishName);
  }
}

async function saveServings(page) {
  await tapButton(page, /^Log \d+ servings?$/);
  await expect(getButton(page, 'Cook a pot')).toBeVisible();
}

test('a whole day for four takes at most 80 actions', async ({ page, phone }) => {
  test.slow();
  await phone.startWithSampleHousehold();
  const setTime = async time => {
    await phone.setTime(`2027-01-11T${time}:00+05:30`);
    await phone.resumeApp();
  };

  const actionCount = await phone.countActions(async () => {
    await setTime('08:00');
    await cookAndChoose(page, ['Chai', 'Poha']);
    await saveServings(page);

    await setTime('11:00');
    await openStandaloneFood(page);
    await getField(page, 'What did each person have?').fill('1 banana');
    await page.getByRole('checkbox', { name: 'Meera' }).click();
    await saveServings(page);

    // Only Asha and Ravi had yesterday's dal, and Ravi also finishes the old rajma.
    await setTime('13:00');
    await cookAndChoose(page, ['Dal tadka', 'Jeera rice']);
    await getField(page, 'Meera').fill('1');
    await getField(page, 'Dadi').fill('1');
    await chooseBatch(page, 'Rajma');
    await tapButton(page, 'Clear');
    await getField(page, 'Ravi').fill('1');
    await saveServings(page);

    // A visitor has Dadi's cup, and stays for dinner.
    await setTime('17:00');
    await cookAndChoose(page, ['Chai']);
    await getField(page, 'Dadi').fill('0');
    await getField(page, 'Visitors').fill('1');
    await saveServings(page);
    await openStandaloneFood(page);
    await getField(page, 'What did each person have?').fill('1 apple');
    await tapButton(page, 'Everyone');
    await saveServings(page);

    await setTime('20:30');
    await cookAndChoose(page, ['Roti', 'Aloo gobi']);
    await getField(page, 'Meera').fill('2');
    await tapButton(page, 'Increase Dadi');
    await getField(page, 'Visitors').fill('2');
    await chooseBatch(page, 'Dal tadka');
    await tapButton(page, 'Decrease Asha');
    await tapButton(page, 'Increase Visitors');
    await saveServings(page);
  });

  test.info().annotations.push({ type: 'actionCount', description: String(actionCount) });
  await expect(getButton(page, /(am|pm), [\d,]+ kcal$/)).toHaveCount(37);
  expect(actionCount).toBeLessThanOrEqual(MAX_ACTION_COUNT);
});
