import {standardSchemaResolver} from '@hookform/resolvers/standard-schema';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {callInputs} from '../../../../domain/calls';
import {WideButton} from '../../../components/WideButton';
import {FailureCallout} from '../../../components/Callout';
import {FormField} from '../../../components/FormField';
import {Intro} from '../../../components/Intro';
import {Panel} from '../../../components/Panel';
import {useRequestCodeMutation} from '../../../services/accountApi';
import {failureOf} from '../../../services/failure';

interface Props {
  email: string;
  onSent(email: string): void;
}

export function EmailStep({email, onSent}: Props): ReactNode {
  const {t} = useTranslation();
  const form = useForm({
    resolver: standardSchemaResolver(callInputs.requestCode),
    defaultValues: {email},
  });
  const [requestCode, request] = useRequestCodeMutation();
  const failure = failureOf(request.error);

  const submit = form.handleSubmit(async input => {
    const refusal = failureOf((await requestCode(input)).error);
    // "Too soon" means that a code has just gone out, as after a lost reply.
    if (!refusal || refusal === 'codeTooSoon') {
      onSent(input.email);
    }
  });

  return (
    <FormProvider {...form}>
      <Intro title={t('signIn.title')} message={t('signIn.message')} />
      <Panel shape="chart">
        <View className="gap-4 p-5">
          <FormField
            name="email"
            label={t('signIn.email')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => submit()}
          />
          <FailureCallout failure={failure} />
          <WideButton
            label={t(failure ? 'common.retry' : 'signIn.sendCode')}
            busy={request.isLoading}
            onPress={submit}
          />
        </View>
      </Panel>
    </FormProvider>
  );
}
