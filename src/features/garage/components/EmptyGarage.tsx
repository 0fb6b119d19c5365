import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Button } from '@/src/components/common/Button';
import { GaugeIllustration } from '@/src/components/common/GaugeIllustration';
import { Icon } from '@/src/components/common/Icon';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import { ImportRecordsButton } from '@/src/features/backup/components/ImportRecordsButton';
import { useRootNavigation } from '@/src/navigation/routes';

export function EmptyGarage(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ScrollBody>
      <View className="grow items-center justify-center px-4 pb-6">
        <GaugeIllustration />
        <AppText role="heading" variant="title" className="mt-7 text-center">
          {'Every fill-up and service,\nin one place'}
        </AppText>
        <AppText color="text-secondary" className="mt-3 text-center">
          See what your car really costs and never miss an oil change.
        </AppText>
        <View className="mt-8 gap-3 self-stretch">
          <Button
            label="Add your first vehicle"
            onPress={() => navigation.navigate('AddVehicle')}
          />
          <ImportRecordsButton />
        </View>
        <View className="mt-6 flex-row items-center gap-1.5">
          <Icon name="lock-closed-outline" size={16} color="text-secondary" />
          <AppText variant="label" color="text-secondary" className="shrink">
            No account. Stays on this phone.
          </AppText>
        </View>
      </View>
    </ScrollBody>
  );
}
