import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/common/Button';
import { FormLayout } from '@/src/components/common/form/FormLayout';
import { PickerRow } from '@/src/components/common/form/PickerRow';
import { Notice } from '@/src/components/common/Notice';
import { SectionHeading } from '@/src/components/common/SectionHeading';
import { useDialogs } from '@/src/hooks/useDialogs';

import { truncateText } from '../parsing/cellText';
import { COLUMN_FIELDS, COLUMN_LABELS, type ColumnField } from '../spreadsheet/columnFields';
import type { ColumnMatching } from '../spreadsheet/columnMatching';
import type { ColumnProfile } from '../spreadsheet/columnProfiles';

type Props = {
  matching: ColumnMatching;
  onChange(field: ColumnField, columnIndex: number | null): void;
  onContinue(): void;
};

const MAIN_FIELDS: ColumnField[] = ['date', 'odometer', 'volume', 'totalCost', 'pricePerUnit'];
const FIELD_GROUPS = [
  { title: 'Main columns', fields: MAIN_FIELDS },
  { title: 'Optional', fields: COLUMN_FIELDS.filter((field) => !MAIN_FIELDS.includes(field)) },
];
const NO_COLUMN = { value: -1, label: 'Not in this file' };
const SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 20;

function formatSamples({ values }: ColumnProfile): string {
  const samples = [...new Set(values)].slice(0, SAMPLE_COUNT);
  return (
    samples
      .map((value) => truncateText(value.replace(/\s+/g, ' '), MAX_SAMPLE_LENGTH))
      .join(' · ') || 'Empty'
  );
}

export function ColumnsScreen({ matching, onChange, onContinue }: Props): ReactElement {
  const { profiles, columns, questions } = matching;
  const { requestChoice } = useDialogs();
  const hasQuestions = Object.keys(questions).length > 0;

  async function chooseColumn(field: ColumnField): Promise<void> {
    const columnIndex = await requestChoice({
      title: COLUMN_LABELS[field],
      choices: [
        ...profiles.map((profile) => ({
          value: profile.index,
          label: profile.header,
          description: formatSamples(profile),
        })),
        NO_COLUMN,
      ],
      selectedValue: questions[field] ? undefined : (columns[field] ?? NO_COLUMN.value),
    });
    if (columnIndex !== null) onChange(field, columnIndex === NO_COLUMN.value ? null : columnIndex);
  }

  function renderRow(field: ColumnField): ReactElement {
    const profile = profiles.find(({ index }) => index === columns[field]);
    return (
      <PickerRow
        key={field}
        label={COLUMN_LABELS[field]}
        value={profile?.header ?? (questions[field] ? 'Choose a column' : 'None')}
        hint={profile ? formatSamples(profile) : questions[field]}
        isOpen={questions[field] !== undefined}
        onPress={() => chooseColumn(field)}
      />
    );
  }

  return (
    <FormLayout
      title="Match your columns"
      footer={
        <Button
          label="Continue"
          isDisabled={hasQuestions}
          onPress={onContinue}
          className="flex-1"
        />
      }
    >
      <View className="bg-background px-4 pb-1 pt-4">
        {hasQuestions ? (
          <Notice
            icon="help-circle-outline"
            tone="warning"
            message="Choose a column for each highlighted row."
          />
        ) : (
          <Notice
            icon="checkmark-circle-outline"
            tone="success"
            message="Your columns are matched. Tap a row to change it."
          />
        )}
      </View>
      {FIELD_GROUPS.map(({ title, fields }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          {fields.map(renderRow)}
        </Fragment>
      ))}
    </FormLayout>
  );
}
