import {Button, Card, Stack, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {Form, TextInput, useLogin, useTranslate} from 'react-admin';
import * as v from 'valibot';
import {callInputs} from '../../../../domain/calls';
import {Failure} from '../../components/Failure';
import {validateWith} from '../../forms/validation';
import {LanguageButton} from '../../layout/LanguageButton';
import {BRAND_FILL, ON_BRAND} from '../../layout/theme';
import {Wordmark} from '../../layout/Wordmark';
import {useCall} from '../../server/calls';

const codeSchema = v.pick(callInputs.verifyCode, ['code']);

export function SignIn(): ReactElement {
  const t = useTranslate();
  const call = useCall();
  const login = useLogin();
  const [email, setEmail] = useState('');
  const [isSent, setIsSent] = useState(false);

  const step = useMutation({
    async mutationFn(typed: Record<string, string>) {
      if (isSent) {
        await login({email, code: typed.code});
      } else {
        await call('requestCode', {email: typed.email});
        setEmail(typed.email);
        setIsSent(true);
      }
    },
  });

  function startAgain(): void {
    step.reset();
    setIsSent(false);
  }

  return (
    <Stack
      component="main"
      sx={{
        minHeight: '100vh',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        p: 2,
        bgcolor: 'background.default',
        color: 'text.secondary',
      }}>
      <Card sx={{width: '100%', maxWidth: 420, borderRadius: 2}}>
        <Stack sx={{p: 3, bgcolor: BRAND_FILL, color: ON_BRAND}}>
          <Wordmark />
        </Stack>
        <Form
          key={String(isSent)}
          defaultValues={{email}}
          validate={validateWith(isSent ? codeSchema : callInputs.requestCode)}
          onSubmit={(typed: Record<string, string>) => step.mutate(typed)}
          disableInvalidFormNotification
          noValidate>
          <Stack sx={{p: 3, gap: 1.5}}>
            <Typography variant="h1">{t('ra.auth.sign_in')}</Typography>
            <Typography
              color="textSecondary"
              sx={{mb: 1, overflowWrap: 'anywhere'}}>
              {t(isSent ? 'signIn.sentTo' : 'signIn.intro', {email})}
            </Typography>
            {isSent ? (
              <TextInput
                source="code"
                label="signIn.code"
                autoComplete="one-time-code"
                autoFocus
                slotProps={{htmlInput: {inputMode: 'numeric'}}}
                sx={{
                  '& input': {
                    fontSize: 22,
                    fontWeight: 800,
                    letterSpacing: '0.4em',
                    textAlign: 'center',
                  },
                }}
              />
            ) : (
              <TextInput
                source="email"
                label="signIn.email"
                autoComplete="email"
                autoFocus
                slotProps={{htmlInput: {inputMode: 'email'}}}
              />
            )}
            <Failure error={step.error} />
            <Button
              type="submit"
              variant="contained"
              loading={step.isPending}
              sx={{height: 56}}>
              {t(isSent ? 'ra.auth.sign_in' : 'signIn.sendCode')}
            </Button>
            {isSent && (
              <Button onClick={startAgain}>{t('signIn.startAgain')}</Button>
            )}
          </Stack>
        </Form>
      </Card>
      <LanguageButton />
    </Stack>
  );
}
