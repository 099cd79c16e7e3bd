import type { Translator } from '../messages';

/** @jsxRuntime automatic @jsxImportSource preact */

interface PriceTableProps {
  rows: { description: string; note?: string; figure: string }[];
  /** The heading of the rows' figures. */
  figures: string;
  /** The last one is the total. */
  sums: { label: string; amount: string }[];
}

export function PriceTable({ t, rows, figures, sums }: PriceTableProps & { t: Translator }) {
  return (
    <table>
      <thead>
        <tr>
          <th>{t('supplierForm.item')}</th>
          <th>{figures}</th>
        </tr>
      </thead>
      <tbody>
        {rows.map(({ description, note, figure }) => (
          <tr>
            <td>
              {description}
              {note && <span>{note}</span>}
            </td>
            <td>{figure}</td>
          </tr>
        ))}
      </tbody>
      <tfoot>
        {sums.map(({ label, amount }) => (
          <tr>
            <th scope="row">{label}</th>
            <td>{amount}</td>
          </tr>
        ))}
      </tfoot>
    </table>
  );
}
