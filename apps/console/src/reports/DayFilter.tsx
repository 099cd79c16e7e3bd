import type { Day, PeriodQuery } from '@countersign/core';
import { useState } from 'react';
import classes from './DayFilter.module.css';

interface Props {
  label: string;
  value: Day | undefined;
  min?: Day;
  onChange: (day: Day | undefined) => void;
}

export function DayFilter({ label, value = '', min = '2000-01-01', onChange }: Props) {
  // A date that is half typed leads until it is whole.
  const [typed, setTyped] = useState<string>();
  return (
    <label className={classes.chip}>
      {label}
      <input
        type="date"
        min={min}
        max="2199-12-31"
        value={typed ?? value}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.validity.valid) onChange(target.value || undefined);
        }}
        onBlur={() => setTyped(undefined)}
      />
    </label>
  );
}

export function DayRange({ from, to, onChange }: PeriodQuery & { onChange: (period: PeriodQuery) => void }) {
  return (
    <>
      <DayFilter
        label="From"
        value={from}
        onChange={(day) => onChange({ from: day, to: day && to && to < day ? undefined : to })}
      />
      <DayFilter label="To" value={to} min={from} onChange={(day) => onChange({ from, to: day })} />
    </>
  );
}
