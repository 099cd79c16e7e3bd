import { OptionRow } from '@/components/form/PickerField';
import { Banner } from '@/components/ui/Banner';
import { RowsCard } from '@/components/ui/Card';
import { Chevron, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Note } from '@/components/ui/Text';
import type { LineReading } from '@/queries/line-import';
import { withChoice, withRowKept, type ImportNote, type OfferedChoice, type PickedChoices } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  reading: LineReading;
  onPick: (picked: PickedChoices) => void;
}

/** What was left out, and where the file's own figures differ from ours. */
export function ReadingNotes({ reading: { notes, picked }, onPick }: Props) {
  const { t } = useTranslation();

  function actionFor({ code, row }: ImportNote) {
    if (row === null || (code !== 'total_left_out' && code !== 'total_kept')) return undefined;
    const keeps = code === 'total_left_out';
    return {
      label: keeps ? t('lineImport.keepRow') : t('lineImport.leaveRowOut'),
      onPress: () => onPick(withRowKept(picked, row, keeps)),
    };
  }

  // The sheet is named where it can be chosen.
  return notes
    .filter(({ code }) => code !== 'sheet')
    .map((note) => (
      <Banner key={note.message} urgent tone="amber" icon="alert-outline" action={actionFor(note)}>
        {note.message}
      </Banner>
    ));
}

/** The choices that the file needs, such as its sheet or decimal mark. Most files need none. */
export function ReadingChoices({ reading: { choices, picked }, onPick }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState<OfferedChoice>();
  if (choices.length === 0) return null;

  function pick({ name }: OfferedChoice, value: string) {
    onPick(withChoice(picked, name, value));
    setChoosing(undefined);
  }

  return (
    <>
      <RowsCard>
        {choices.map((choice) => (
          <Row
            key={choice.name}
            title={t(`sheetChoice.label.${choice.name}`)}
            trailing={<Chevron />}
            onPress={() => setChoosing(choice)}
          >
            {choice.value === null ? (
              <Note colour="red">{t('common.choose')}</Note>
            ) : (
              <Note>{choice.options.find(({ value }) => value === choice.value)?.label}</Note>
            )}
          </Row>
        ))}
      </RowsCard>
      {choosing && (
        <Sheet title={t(`sheetChoice.label.${choosing.name}`)} onClose={() => setChoosing(undefined)}>
          <View>
            {choosing.options.map(({ value, label }) => (
              <OptionRow
                key={value}
                option={{ id: value, title: label, note: '' }}
                value={choosing.value ?? ''}
                onPick={() => pick(choosing, value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
