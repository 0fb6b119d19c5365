import { screen } from '@testing-library/react-native';

import { openTab, renderVehicleHome } from '../support/appFlows';
import { createServiceEntry } from '../support/factories';
import { pressControl } from '../support/userActions';

test('check 8: services in two months give two non-zero bars, and the other months are zero', async () => {
  await renderVehicleHome({
    serviceEntries: [
      createServiceEntry({ date: '2026-08-01', cost: 80 }),
      createServiceEntry({ date: '2026-08-31', cost: 14.5 }),
      createServiceEntry({ date: '2026-10-05', cost: 240 }),
    ],
  });

  await openTab('Stats');
  await pressControl('radio', 'Month');

  const bars = screen.getAllByRole('radio', { name: /: \$/ });
  expect(bars.map((bar) => bar.props.accessibilityLabel)).toEqual([
    'November 2025: $0.00',
    'December 2025: $0.00',
    'January 2026: $0.00',
    'February 2026: $0.00',
    'March 2026: $0.00',
    'April 2026: $0.00',
    'May 2026: $0.00',
    'June 2026: $0.00',
    'July 2026: $0.00',
    'August 2026: $94.50. Service $94.50',
    'September 2026: $0.00',
    'October 2026: $240.00. Service $240.00',
  ]);
});
