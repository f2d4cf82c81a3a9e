import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {GENDERS, type Gender} from '../../../../domain/profile';
import {ChoiceChips} from '../../../components/ChoiceChips';
import {FieldFrame, useProblemText} from '../../../components/FieldFrame';

export function GenderField(): ReactNode {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name: 'profile.gender'});
  const label = t('profile.gender');
  return (
    <FieldFrame label={label} problem={useProblemText(fieldState.error)}>
      <ChoiceChips<Gender>
        label={label}
        choices={GENDERS}
        chosen={field.value}
        nameOf={gender => t(`profile.genders.${gender}`)}
        onChoose={field.onChange}
      />
    </FieldFrame>
  );
}
