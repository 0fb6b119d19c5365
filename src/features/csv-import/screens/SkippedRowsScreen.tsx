import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/src/components/common/AppText';
import { ScreenLayout } from '@/src/components/common/ScreenLayout';
import { useFormatter } from '@/src/hooks/useFormatter';

import { joinTexts, truncateText } from '../parsing/cellText';
import type { SkippedRow } from '../pipeline/SourceCollector';

type Props = { skippedRows: SkippedRow[] };

const MAX_EXCERPT_LENGTH = 120;

function renderRow({ item: { fileName, row, reason } }: { item: SkippedRow }): ReactElement {
  const excerpt = row.cells
    .filter((cell) => cell.trim())
    .join(' · ')
    .replace(/\s+/g, ' ');
  return (
    <View accessible className="gap-0.5 border-b border-border bg-surface px-4 py-3">
      <AppText variant="caption" weight="semibold" color="primary">
        {joinTexts([`Line ${row.lineNumber}`, fileName])}
      </AppText>
      <AppText weight="semibold">{reason}</AppText>
      <AppText variant="label" color="text-secondary" numberOfLines={1}>
        {truncateText(excerpt, MAX_EXCERPT_LENGTH)}
      </AppText>
    </View>
  );
}

export function SkippedRowsScreen({ skippedRows }: Props): ReactElement {
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  return (
    <ScreenLayout title="Left out" subtitle={formatter.formatCount(skippedRows.length, 'row')}>
      <FlashList
        data={skippedRows}
        renderItem={renderRow}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </ScreenLayout>
  );
}
