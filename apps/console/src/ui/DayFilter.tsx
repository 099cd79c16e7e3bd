import type { Day, PeriodQuery } from '@countersign/core';
import { useRef, useState } from 'react';
import classes from './DayFilter.module.css';
import { t } from './messages';

interface Props {
  label: string;
  value: Day | undefined;
  /**
   * A half-typed date can be a valid but wrong one. A date that fails this check is applied only on leaving the field.
   */
  fits?: (day: Day) => boolean;
  onChange: (day: Day | undefined) => void;
}

export function DayFilter({ label, value = '', fits = () => true, onChange }: Props) {
  // A half-typed date is kept here until it is complete.
  const [typed, setTyped] = useState<string>();
  const byKeyboard = useRef(false);

  function apply(input: HTMLInputElement) {
    if (input.validity.valid && input.value !== value) onChange(input.value || undefined);
  }

  return (
    <label className={classes.chip}>
      {label}
      <input
        type="date"
        min="2000-01-01"
        max="2199-12-31"
        value={typed ?? value}
        onPointerDown={() => (byKeyboard.current = false)}
        onKeyDown={({ key, currentTarget }) => {
          byKeyboard.current = true;
          if (key === 'Enter') apply(currentTarget);
        }}
        onChange={({ target }) => {
          setTyped(target.value);
          if (!byKeyboard.current || (target.value && fits(target.value))) apply(target);
        }}
        onBlur={({ target }) => {
          if (byKeyboard.current) apply(target);
          byKeyboard.current = false;
          setTyped(undefined);
        }}
      />
    </label>
  );
}

const inOrder = (from: Day | undefined, to: Day | undefined) => !from || !to || from <= to;

/** Choosing a start after the end clears the end, and the other way round. */
export function DayRange({ from, to, onChange }: PeriodQuery & { onChange: (period: PeriodQuery) => void }) {
  return (
    <>
      <DayFilter
        label={t('filters.from')}
        value={from}
        fits={(day) => inOrder(day, to)}
        onChange={(day) => onChange({ from: day, to: inOrder(day, to) ? to : undefined })}
      />
      <DayFilter
        label={t('filters.to')}
        value={to}
        fits={(day) => inOrder(from, day)}
        onChange={(day) => onChange({ from: inOrder(from, day) ? from : undefined, to: day })}
      />
    </>
  );
}
