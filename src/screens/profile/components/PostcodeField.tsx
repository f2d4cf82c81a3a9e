import {useRef, type ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {postcodeSchema} from '../../../../domain/fields';
import type {TypedProfile} from '../../../../domain/profile';
import {FormField} from '../../../components/FormField';
import {useLazyPostcodeQuery} from '../../../services/profileApi';

/** A whole postcode suggests the prefecture and city. It never replaces what was typed there. */
export function PostcodeField(): ReactNode {
  const {t} = useTranslation();
  const {getValues, setValue} = useFormContext<{profile: TypedProfile}>();
  const [lookUp] = useLazyPostcodeQuery();
  const notTyped = useRef({
    prefecture: getValues('profile.prefecture'),
    city: getValues('profile.city'),
  });

  async function suggest(typed: string): Promise<void> {
    const postcode = v.safeParse(postcodeSchema, typed);
    const address =
      postcode.success && (await lookUp(postcode.output, true)).data?.address;
    if (!address || getValues('profile.postcode') !== typed) {
      return;
    }
    for (const part of ['prefecture', 'city'] as const) {
      if (['', notTyped.current[part]].includes(getValues(`profile.${part}`))) {
        setValue(`profile.${part}`, address[part], {
          shouldDirty: true,
          shouldValidate: true,
        });
        notTyped.current[part] = address[part];
      }
    }
  }

  return (
    <FormField
      name="profile.postcode"
      label={t('profile.postcode')}
      hint={t('profile.postcodeHint')}
      inputMode="numeric"
      autoComplete="postal-code"

      onTyped={suggest}
    />
  );
}
