import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { Notice } from '@/src/components/common/Notice';
import { ScreenLayout } from '@/src/components/common/ScreenLayout';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import { SectionHeading } from '@/src/components/common/SectionHeading';

import { DisplaySettings } from '../components/DisplaySettings';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenLayout title="Settings">
      <ScrollBody layout="rows">
        <SectionHeading title="Display" />
        <DisplaySettings />

        <SectionHeading title="Export" />

        <SectionHeading title="Import" />

        <SectionHeading title="Privacy" />
        <View className="bg-surface px-4 py-3">
          <Notice
            icon="lock-closed-outline"
            message="Nothing leaves this device except what you export. No account, no analytics."
          />
        </View>

        <AppText variant="caption" color="text-secondary" className="p-4 text-center">
          Brimlog {Constants.expoConfig?.version}
        </AppText>
      </ScrollBody>
    </ScreenLayout>
  );
}
