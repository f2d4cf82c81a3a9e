import type {ValidateForm} from 'react-admin';
import * as v from 'valibot';
import {problemsByField} from '../../../domain/staff/fields';

/** Checks a form with the schema that the server will check it with. */
export function validateWith(schema: v.GenericSchema): ValidateForm {
  return values => {
    const problems = problemsByField(v.safeParse(schema, values).issues);
    return Object.fromEntries(
      Object.entries(problems).map(([field, code]) => [
        field,
        `problems.${code}`,
      ]),
    );
  };
}
