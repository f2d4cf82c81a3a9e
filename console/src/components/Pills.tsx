import {Chip, Stack} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';

interface Props<Value extends string> {
  values: readonly Value[];
  /** Undefined is the first pill, "All". */
  selected: Value | undefined;
  onSelect(value: NoInfer<Value> | undefined): void;
  nameOf?: (value: Value) => string;
  allName?: string;
  counts?: Record<string, number>;
}

export function Pills<Value extends string>({
  values,
  selected,
  onSelect,
  nameOf,
  allName,
  counts,
}: Props<Value>): ReactElement {
  const t = useTranslate();
  return (
    <Stack direction="row" sx={{flexWrap: 'wrap', gap: 1}}>
      {[undefined, ...values].map(value => {
        const key = value ?? 'all';
        const name =
          (value ? nameOf?.(value) : allName) ?? t(`statuses.${key}`);
        return (
          <Chip
            key={key}
            label={
              counts ? `${name} ${(counts[key] ?? 0).toLocaleString()}` : name
            }
            aria-pressed={value === selected}
            color={value === selected ? 'secondary' : 'default'}
            variant={value === selected ? 'filled' : 'outlined'}
            onClick={() => onSelect(value)}
            sx={{height: 40, px: 0.5}}
          />
        );
      })}
    </Stack>
  );
}
