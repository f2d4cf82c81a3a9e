import {CODE_LIFETIME} from '../../../domain/signIn';
import {MINUTE} from '../../../domain/time';
import type {Mail} from '../clients/mail';

/** In both languages, since the server does not know the reader's. */
export function codeMail(to: string, code: string): Mail {
  const minutes = CODE_LIFETIME / MINUTE;
  return {
    to,
    subject: '【なずな】確認コード / Your Nazuna sign-in code',
    text: [
      `なずなの確認コード: ${code}`,
      `${minutes}分以内に入力してください。このコードは誰にも教えないでください。`,
      'お心当たりがない場合は、このメールを破棄してください。',
      '',
      `Your Nazuna sign-in code: ${code}`,
      `Enter it within ${minutes} minutes, and share it with no one.`,
      'If you did not ask for it, you can ignore this mail.',
    ].join('\n'),
  };
}
