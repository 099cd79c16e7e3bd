import { matchableFields, type ColumnChoices, type SheetField, type SheetOutline } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '@/components/form/PickerField';
import { Divided, RowsCard } from '@/components/ui/Card';
import { Collapsible } from '@/components/ui/Collapsible';
import { Chevron, Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Note } from '@/components/ui/Text';
import { dotted } from '@/i18n/format';

interface ColumnMatchingProps {
  outline: SheetOutline;
  /** What the person has matched so far. */
  picked?: ColumnChoices;
  onMatch: (choices: ColumnChoices) => void;
}

/** Which column fills which field. It stays collapsed unless one that is needed was not found. */
export function ColumnMatching({ outline: { headers, samples, columns }, picked, onMatch }: ColumnMatchingProps) {
  const { t } = useTranslation();
  const fields = matchableFields('lines', { ...columns, ...picked });
  const isMissing = ({ name, use }: SheetField) => use === 'required' && !columns[name];
  const [neededAtFirst] = useState(fields.some(isMissing));
  const [choosing, setChoosing] = useState<SheetField>();
  const options = headers.map((header, at) => ({ id: header, title: header, note: dotted(...(samples[at] ?? [])) }));
  const none = { id: '', title: t('lineImport.noColumn'), note: '' };
  const showColumn = (header?: string) => (header ? t('lineImport.from', { header }) : none.title);

  /** If another field already has this column, the two fields swap columns. */
  function match({ name }: SheetField, header: string) {
    const previousField = fields.find((field) => columns[field.name] === header);
    onMatch({
      ...picked,
      ...(previousField && { [previousField.name]: columns[name] ?? null }),
      [name]: header || null,
    });
    setChoosing(undefined);
  }

  return (
    <>
      <RowsCard>
        <Collapsible
          icon="table-column"
          title={t('lineImport.columns')}
          summary={t('lineImport.used', { count: Object.keys(columns).length, all: headers.length })}
          openAtFirst={neededAtFirst}
        >
          <Divided>
            {fields.map((field) => (
              <Row
                key={field.name}
                title={t(`sheetColumn.${field.name}`)}
                trailing={<Chevron />}
                onPress={() => setChoosing(field)}
              >
                {isMissing(field) ? (
                  <Note colour="red">{t('lineImport.chooseColumn')}</Note>
                ) : (
                  <Note>{showColumn(columns[field.name])}</Note>
                )}
              </Row>
            ))}
          </Divided>
        </Collapsible>
      </RowsCard>
      {choosing && (
        <Sheet
          tall
          title={t(`sheetColumn.${choosing.name}`)}
          text={t('lineImport.whichColumn')}
          onClose={() => setChoosing(undefined)}
        >
          <OptionList
            options={choosing.use === 'required' ? options : [none, ...options]}
            searchHint={t('lineImport.headerOrValue')}
            value={columns[choosing.name] ?? none.id}
            onPick={(header) => match(choosing, header)}
          />
        </Sheet>
      )}
    </>
  );
}
