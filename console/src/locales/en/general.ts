export const app = {
  name: 'NAZUNA',
  console: 'Staff console',
  offline:
    'You are offline. Nothing can be saved until the connection returns.',
  retry: 'Retry',
  status: 'Status',
  period: 'Period',
  japanTime: 'Dates and times are in Japan time.',
  nothingMatches: 'Nothing matches. Try other words or filters.',
  latestOnly: 'Only the latest %{max} are listed and searched.',
};

export const signIn = {
  intro: 'We will e-mail you a six-digit code.',
  email: 'E-mail address',
  sendCode: 'Send code',
  sentTo: 'Enter the code that we sent to %{email}.',
  code: 'Six-digit code',
  startAgain: 'Get a new code',
};

export const statuses = {
  all: 'All',
  scheduled: 'Scheduled',
  live: 'Live',
  ended: 'Ended',
  withdrawn: 'Withdrawn',
  open: 'Open',
  closed: 'Closed',
  queued: 'Queued',
  sending: 'Sending',
  stopped: 'Stopped',
  done: 'Done',
  faulty: 'Faulty',
  new: 'New',
  changed: 'Changed',
  unchanged: 'Unchanged',
  chosen: 'Chosen',
  notChosen: 'Not chosen',
};

export const actions = {
  copy: 'Copy',
  withdraw: 'Withdraw',
  restore: 'Restore',
  restoreEffect:
    'It returns to the app, just as it was before it was withdrawn.',
};

export const form = {
  content: 'Content',
  schedule: 'Schedule',
  saved: 'Saved',
  hasProblems: 'Some fields need mending. They are marked in red.',
  leave: 'Your work here is not finished. Leave anyway?',
  lastChange: 'Last changed by %{who} on %{when}',
  openLatest: 'Open theirs in a new tab',
  imageHint: 'An https address. Check that its picture appears here.',
  preview: 'Preview of the image',
  pictureFailed: 'This image does not load',
  atMost: 'Up to %{max} characters',
};

export const storePicker = {
  hint: 'Narrow the list by brand or prefecture and add it whole, or tick stores one by one.',
  bothBrands: 'Both brands',
  prefectures: 'Prefectures',
  addAll: 'Add these %{count}',
  removeAll: 'Remove these',
  total: '%{chosen} of %{all} stores chosen',
};

export const coverage = {
  title: 'Flyer coverage',
  note: 'The open stores that have no flyer on a day.',
  day: 'Day',
  covered: 'Stores with a flyer',
  missed: 'Stores with no flyer',
  noneMissed: 'No store is missed on %{day}.',
  createForMissed: 'New flyer for these stores',
};
