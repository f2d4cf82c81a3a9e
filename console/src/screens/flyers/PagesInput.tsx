import EarlierIcon from '@mui/icons-material/ChevronLeft';
import LaterIcon from '@mui/icons-material/ChevronRight';
import {IconButton, Stack, Typography} from '@mui/material';
import type {ReactElement} from 'react';
import {TextInput, useTranslate} from 'react-admin';
import {useFormContext, useWatch} from 'react-hook-form';
import {Picture} from '../../components/Picture';

/** One address a line, so that a whole flyer is one paste. */
export function PagesInput(): ReactElement {
  const t = useTranslate();
  const {setValue} = useFormContext();
  const lines: string[] = useWatch({name: 'pages'});
  const pages = lines.filter(line => line.trim());

  function swapWithNext(index: number): void {
    const swapped = pages.toSpliced(index, 2, pages[index + 1], pages[index]);
    setValue('pages', swapped, {shouldDirty: true});
  }

  return (
    <>
      <TextInput
        source="pages"
        multiline
        minRows={2}
        format={(value: string[]) => value.join('\n')}
        parse={(text: string) => text.split('\n')}
        helperText="resources.flyers.pagesHint"
      />
      <Stack direction="row" sx={{flexWrap: 'wrap', gap: 1.5}}>
        {pages.map((url, index) => {
          const page = index + 1;
          return (
            <div key={index}>
              <Picture
                url={url}
                width={150}
                height={210}
                alt={t('resources.flyers.page', {page})}
              />
              <Stack
                direction="row"
                sx={{alignItems: 'center', justifyContent: 'space-between'}}>
                <IconButton
                  aria-label={t('resources.flyers.moveEarlier', {page})}
                  disabled={page === 1}
                  onClick={() => swapWithNext(index - 1)}>
                  <EarlierIcon />
                </IconButton>
                <Typography variant="subtitle2">{page}</Typography>
                <IconButton
                  aria-label={t('resources.flyers.moveLater', {page})}
                  disabled={page === pages.length}
                  onClick={() => swapWithNext(index)}>
                  <LaterIcon />
                </IconButton>
              </Stack>
            </div>
          );
        })}
      </Stack>
    </>
  );
}
