import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RESEND_COOL_DOWN} from '../../../../domain/signIn';
import {SECOND} from '../../../../domain/time';
import {WideButton} from '../../../components/WideButton';
import {FailureCallout} from '../../../components/Callout';
import {usePhoneClock} from '../../../hooks/useClock';
import {useRequestCodeMutation} from '../../../services/accountApi';
import {failureOf} from '../../../services/failure';

export function ResendLink({
  email,
  onSent,
}: {
  email: string;
  onSent(): void;
}): ReactNode {
  const {t} = useTranslation();
  const [requestCode, request] = useRequestCodeMutation();
  const [sentAt, setSentAt] = useState(Date.now);
  const seconds = usePhoneClock(now =>
    Math.max(0, Math.ceil((sentAt + RESEND_COOL_DOWN - now) / SECOND)),
  );

  async function resend(): Promise<void> {
    const {error} = await requestCode({email});
    if (!error) {
      setSentAt(Date.now());
      onSent();
    }
  }

  return (
    <>
      <WideButton
        look="plain"
        label={
          seconds > 0 ? t('signIn.resendIn', {seconds}) : t('signIn.resend')
        }
        disabled={seconds > 0}
        busy={request.isLoading}
        onPress={resend}
      />
      <FailureCallout failure={failureOf(request.error)} />
    </>
  );
}
