import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {callInputs} from '../../../../domain/calls';
import {CODE_LIFETIME} from '../../../../domain/signIn';
import {MINUTE} from '../../../../domain/time';
import {WideButton} from '../../../components/WideButton';
import {FailureCallout} from '../../../components/Callout';
import {FormField} from '../../../components/FormField';
import {Intro} from '../../../components/Intro';
import {useSignInMutation} from '../../../services/accountApi';
import {failureOf} from '../../../services/failure';
import {ResendLink} from './ResendLink';

interface Props {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({email, onChangeEmail}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useForm({
    resolver: standardSchemaResolver(callInputs.verifyCode),
    defaultValues: {email, code: ''},
  });
  const [signIn, attempt] = useSignInMutation();
  const failure = failureOf(attempt.error);
  const submit = form.handleSubmit(input => signIn(input));

  function startAgain(): void {
    attempt.reset();
    form.reset();
  }

  return (
    <FormProvider {...form}>
      <Intro
        icon="email-check-outline"
        title={t('signIn.codeTitle')}
        message={t('signIn.codeMessage', {
          email,
          minutes: CODE_LIFETIME / MINUTE,
        })}
      />
      <FormField
        name="code"
        label={t('signIn.code')}
        large
        maxFontSizeMultiplier={1.3}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit()}
      />
      <FailureCallout failure={failure} />
      <View className="gap-1">
        <WideButton
          label={t(failure === 'offline' ? 'common.retry' : 'signIn.verify')}
          busy={attempt.isLoading}
          onPress={submit}
        />
        <ResendLink email={email} onSent={startAgain} />
        <WideButton
          look="plain"
          label={t('signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </FormProvider>
  );
}
