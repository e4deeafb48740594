import { Member } from './support/Member';
import { expect, openApp, pressButton, setAirplaneMode, test } from './support/preview';
import { chooseOption, openStyleGuide } from './support/styles';

test('a style saved offline reaches the server', async ({ page }) => {
  const member = await Member.create();
  await member.addScan();
  await openApp(page, member);
  await openStyleGuide(page);
  await setAirplaneMode(page, true);
  await pressButton(page, 'Browse another face shape');
  await chooseOption(page, 'Round');
  await chooseOption(page, 'Coily');
  await pressButton(page, 'Show your barber or stylist');
  await pressButton(page, 'Save this style');

  await setAirplaneMode(page, false);

  await expect.poll(() => member.call('GET', '/saved-styles')).toEqual({ styleIds: ['high-fade'] });
});
