import SearchIcon from '@mui/icons-material/Search';
import {TextField} from '@mui/material';
import type {ReactElement} from 'react';
import {useTranslate} from 'react-admin';

export function SearchField({
  onSearch,
}: {
  onSearch(words: string): void;
}): ReactElement {
  const label = useTranslate()('ra.action.search');
  return (
    <TextField
      type="search"
      size="small"
      placeholder={label}
      onChange={event => onSearch(event.target.value)}
      slotProps={{
        htmlInput: {'aria-label': label},
        input: {startAdornment: <SearchIcon color="action" sx={{mr: 1}} />},
      }}
      sx={{width: 240}}
    />
  );
}
