import { screen } from '@testing-library/react-native';
import { mountPhone } from './mount';

test('a guest starts on an empty Home', async () => {
  await mountPhone();
  expect(await screen.findByText('No dashboards yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New dashboard' })).toHaveStyle({
    minHeight: 48,
    backgroundColor: '#5F9EA0',
  });
  expect(screen.getByText('Dashboards')).toHaveStyle({
    fontSize: 30,
    fontFamily: 'TonequiltSans-Regular',
  });
});
