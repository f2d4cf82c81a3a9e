import type {ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {WideButton} from '../../../components/WideButton';
import {FailureCallout} from '../../../components/Callout';
import {failureOf} from '../../../services/failure';

interface Props {
  label: string;
  request: {isLoading: boolean; error?: object};
  onPress(): void;
}

/** The faulty field may be scrolled out of view, so the button also says that there is one. */
export function SubmitButton({label, request, onPress}: Props): ReactNode {
  const {t} = useTranslation();
  const hasProblems = Object.keys(useFormState().errors).length > 0;
  const failure = hasProblems ? 'invalidInput' : failureOf(request.error);
  return (
    <>
      <FailureCallout failure={failure} />
      <WideButton
        label={failure === 'offline' ? t('common.retry') : label}
        busy={request.isLoading}
        onPress={onPress}
      />
    </>
  );
}
