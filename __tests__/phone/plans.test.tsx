import { screen } from '@testing-library/react-native';
import { NO_PURCHASES } from '../../model/plans';
import { away } from './member';
import { mountPhone, openLink } from './mount';

const NO_PRICE = 'Price shown at checkout';

async function openPlans(getPrices?) {
  await mountPhone({ billing: getPrices && { getPrices, onChange() {} } });
  await openLink('plans');
}

test("Plans shows each price in the store's own writing", async () => {
  await openPlans(async () => ({
    premium: { amount: '89,99 €', period: 'year' },
  }));
  await screen.findByText('89,99 €');
  expect(screen.getByLabelText('Premium')).toHaveTextContent(/89,99 € a year/);
  expect(screen.getByLabelText('Plus')).toContainElement(
    screen.getByText(NO_PRICE),
  );
});

test('a store that gives no prices still sells', async () => {
  await openPlans(away);
  expect(await screen.findAllByText(NO_PRICE)).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Get Plus' })).toBeEnabled();
});

test('without a store there is no talk of prices', async () => {
  await openPlans();
  await screen.findByText(NO_PURCHASES);
  expect(screen.queryByText(/price/i)).toBeNull();
});
