import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { MenuRow } from '@/src/components/common/MenuRow';
import { Notice } from '@/src/components/common/Notice';
import { ScreenLayout } from '@/src/components/common/ScreenLayout';
import { ScrollBody } from '@/src/components/common/ScrollBody';
import { SectionHeading } from '@/src/components/common/SectionHeading';
import { BackupRow } from '@/src/features/backup/components/BackupRow';
import { DeleteAllDataRow } from '@/src/features/backup/components/DeleteAllDataRow';
import { useRootNavigation } from '@/src/navigation/routes';

import { DisplaySettings } from '../components/DisplaySettings';

const PRIVACY_NOTE = 'Nothing leaves this device except what you export. No account, no analytics.';
const IOS_BACKUP_NOTE = 'Your iPhone’s own backup, if it is on, includes this app’s data.';

export function SettingsScreen(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <ScreenLayout title="Settings">
      <ScrollBody layout="rows">
        <SectionHeading title="Display" />
        <DisplaySettings />

        <SectionHeading title="Export" />
        <BackupRow />
        <MenuRow
          icon="share-outline"
          label="Export CSV or JSON"
          onPress={() => navigation.navigate('Export')}
        />
        <MenuRow
          icon="document-text-outline"
          label="Service history PDF"
          onPress={() => navigation.navigate('ServiceHistory')}
        />

        <SectionHeading title="Import" />
        <MenuRow
          icon="refresh-outline"
          label="Import a backup"
          onPress={() => navigation.navigate('BackupImport')}
        />
        <MenuRow
          icon="download-outline"
          label="Import from another app"
          onPress={() => navigation.navigate('CsvImport')}
        />

        <SectionHeading title="Privacy" />
        <View className="bg-surface px-4 py-3">
          <Notice
            icon="lock-closed-outline"
            message={Platform.OS === 'ios' ? `${PRIVACY_NOTE} ${IOS_BACKUP_NOTE}` : PRIVACY_NOTE}
          />
        </View>
        <DeleteAllDataRow />

        <AppText variant="caption" color="text-secondary" className="p-4 text-center">
          Brimlog {Constants.expoConfig?.version}
        </AppText>
      </ScrollBody>
    </ScreenLayout>
  );
}
