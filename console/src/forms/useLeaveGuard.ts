import {useEffect} from 'react';
import {useTranslate, type TranslateFunction} from 'react-admin';
import {useBeforeUnload, useBlocker} from 'react-router-dom';

let pageHasUnfinishedWork = false;

export function mayLeave(t: TranslateFunction): boolean {
  // eslint-disable-next-line no-alert -- closing the tab asks in the browser's own dialog too
  return !pageHasUnfinishedWork || window.confirm(t('form.leave'));
}

/**
 * Asks before the editor leaves unfinished work. react-admin's own guard stands
 * down after any submit, even one whose save failed or still awaits confirming.
 */
export function useLeaveGuard(isUnfinished: boolean): void {
  const t = useTranslate();
  const blocker = useBlocker(isUnfinished);

  useEffect(() => {
    pageHasUnfinishedWork = isUnfinished;
    return () => {
      pageHasUnfinishedWork = false;
    };
  }, [isUnfinished]);

  useEffect(() => {
    if (blocker.state !== 'blocked') {
      return;
    }
    if (mayLeave(t)) {
      blocker.proceed();
    } else {
      blocker.reset();
    }
  }, [blocker, t]);

  useBeforeUnload(event => {
    if (isUnfinished) {
      event.preventDefault();
    }
  });
}
