import {useEffect, useState, type ReactNode} from 'react';
import type {PhoneState} from '../device/FakePhone';
import {onPhoneSaved, readPhone, savePhone} from './savedPhone';

const SWITCHES = [
  ['connected', 'Network'],
  ['hasMedicationApp', 'Medication app installed'],
] as const;

const CHOICES = [
  ['promptAnswer', 'Answer to prompts', ['granted', 'denied']],
  ['locationPermission', 'Location', ['unasked', 'granted', 'denied']],
  ['stepAccess', 'Health', ['granted', 'denied', 'missing']],
] as const;

const NUMBERS = [
  ['lat', 'Latitude'],
  ['lng', 'Longitude'],
  ['accuracy', 'Accuracy (m)'],
] as const;

export function PhoneControls(): ReactNode {
  const [phone, setPhone] = useState(readPhone);
  useEffect(() => onPhoneSaved(setPhone), []);

  function change(fields: Partial<PhoneState>): void {
    setPhone({...phone, ...fields});
    savePhone({...phone, ...fields});
  }

  return (
    <>
      {SWITCHES.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={phone[name]}
            onChange={({target}) => change({[name]: target.checked})}
          />
        </label>
      ))}
      {CHOICES.map(([name, label, options]) => (
        <label key={name}>
          {label}
          <select
            value={phone[name]}
            onChange={({target}) => change({[name]: target.value})}>
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      {NUMBERS.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="number"
            step="any"
            defaultValue={phone[name]}
            onChange={({target}) => change({[name]: Number(target.value)})}
          />
        </label>
      ))}
      <label>
        Steps, today first
        <input
          defaultValue={phone.steps.join(' ')}
          onChange={({target}) =>
            change({steps: target.value.match(/\d+/g)?.map(Number) ?? []})
          }
        />
      </label>
    </>
  );
}
