import { Text } from '@mantine/core';
import { Link } from 'react-router';
import classes from './charts.module.css';
import { drawnParts, sizeOf, type ChartItem } from './parts';

export function ColumnChart({ label, columns }: { label: string; columns: ChartItem[] }) {
  const tallest = Math.max(...columns.map(sizeOf)) || 1;
  return (
    <div className={classes.scroller}>
      <ul className={classes.columns} aria-label={label}>
        {columns.map((column) => (
          <li key={column.key}>
            <Link to={column.to}>
              <div className={classes.plot}>
                <b>{column.value}</b>
                <div className={classes.stack} style={{ height: `${(100 * sizeOf(column)) / tallest}%` }}>
                  {drawnParts(column).map(({ shade, size }) => (
                    <span key={shade} className={classes[shade]} style={{ flexGrow: size / sizeOf(column) }} />
                  ))}
                </div>
              </div>
              <Text size="xs" c="dimmed" px={2} pt={8} pb={2}>
                {column.label}
              </Text>
            </Link>
          </li>
        ))}
      </ul>
    </div>
  );
}
