import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import {Button, Stack, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useRef, type ChangeEvent, type ReactElement} from 'react';
import {useTranslate} from 'react-admin';
import {Page} from '../../components/Page';
import {Section} from '../../components/Section';
import {FileRefusal, LIMITS} from './FileRefusal';
import {ImportSettings} from './ImportSettings';
import {readSheets} from './readSheets';
import {TemplateButton} from './TemplateButton';

export function StoreImport(): ReactElement {
  const t = useTranslate();
  const picker = useRef<HTMLInputElement>(null);
  const reading = useMutation({mutationFn: readSheets});

  function read({target}: ChangeEvent<HTMLInputElement>): void {
    if (target.files?.[0]) {
      reading.mutate(target.files[0]);
    }
    // Lets the same file be chosen again once it is mended.
    target.value = '';
  }

  return (
    <Page
      title={t('storeImport.title')}
      note={t('storeImport.note')}
      actions={<TemplateButton />}>
      <Section title="storeImport.file" note="storeImport.fileHint">
        <Stack direction="row" sx={{alignItems: 'center', gap: 2}}>
          <input
            ref={picker}
            type="file"
            accept=".csv,.tsv,.txt,.xlsx"
            hidden
            onChange={read}
          />
          <Button
            variant={reading.data ? 'outlined' : 'contained'}
            startIcon={<UploadIcon />}
            loading={reading.isPending}
            onClick={() => picker.current?.click()}>
            {t('storeImport.choose')}
          </Button>
          <Typography sx={{overflowWrap: 'anywhere'}}>
            {reading.variables?.name ?? t('storeImport.limits', LIMITS)}
          </Typography>
        </Stack>
      </Section>
      {reading.data &&
        ('problem' in reading.data ? (
          <FileRefusal {...reading.data} />
        ) : (
          <ImportSettings key={reading.submittedAt} sheets={reading.data} />
        ))}
    </Page>
  );
}
