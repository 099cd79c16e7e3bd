import { Text } from '@mantine/core';
import { Link } from 'react-router';
import classes from './charts.module.css';
import { drawnParts, sizeOf, type ChartItem } from './parts';

export interface Bar extends ChartItem {
  detail: string;
  /** What a full bar stands for, such as a budget. Without it, bars are measured against the longest. */
  outOf?: number;
}

export function BarChart({ label, bars }: { label: string; bars: Bar[] }) {
  const longest = Math.max(...bars.map(sizeOf));
  return (
    <ul className={classes.bars} aria-label={label}>
      {bars.map((bar) => {
        const full = Math.max(bar.outOf ?? longest, sizeOf(bar));
        return (
          <li key={bar.key}>
            <Link to={bar.to}>
              <div>
                <Text fw={600} lh={1.3}>
                  {bar.label}
                </Text>
                <Text size="xs" c="dimmed">
                  {bar.detail}
                </Text>
              </div>
              <div className={[classes.track, bar.outOf === undefined ? '' : classes.rest].join(' ')}>
                {drawnParts(bar).map(({ shade, size }) => (
                  <span key={shade} className={classes[shade]} style={{ width: `${(100 * size) / full}%` }} />
                ))}
              </div>
              <Text component="div" fw={600} ta="end">
                {bar.value}
              </Text>
            </Link>
          </li>
        );
      })}
    </ul>
  );
}
