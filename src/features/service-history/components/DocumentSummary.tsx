import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useIsLargeText } from '@/src/hooks/useIsLargeText';

import type { ServiceHistory } from '../serviceHistory';
import { DocumentIllustration } from './DocumentIllustration';

type Props = { history: ServiceHistory };

function describeDocument({ services, options }: ServiceHistory): string {
  if (services.length > 0) return 'A PDF for a buyer or a mechanic, with what is due next.';
  return options.dateRange
    ? 'There are none in these dates. Choose other dates.'
    : 'Log a service for this vehicle, then come back for its PDF.';
}

export function DocumentSummary({ history }: Props): ReactElement {
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const serviceCount = history.services.length;
  return (
    <View className="m-4 mb-2 flex-row items-center gap-4 rounded-xl bg-primary-subtle p-4">
      {!isLargeText && <DocumentIllustration />}
      <View accessible className="flex-1 gap-1">
        <AppText variant="title">
          {serviceCount > 0 ? formatter.formatCount(serviceCount, 'service') : 'No services'}
        </AppText>
        <AppText variant="label" color="text-secondary">
          {describeDocument(history)}
        </AppText>
      </View>
    </View>
  );
}
