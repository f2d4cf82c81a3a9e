import {useEffect, useRef, useState, type ReactNode} from 'react';
import {SECOND} from '../../domain/time';
import {TEST_PUSHES} from '../sampleData/pushes';
import {STAND_INS_URL} from './addresses';
import {PhoneControls} from './PhoneControls';

interface NewestMail {
  to: string;
  code: string;
}

/** The app in a phone-sized frame, beside controls for the world around it. */
export function PreviewDesk(): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const [mail, setMail] = useState<NewestMail | null>(null);
  const [opened, setOpened] = useState<string>();
  const [link, setLink] = useState('nazuna://card');

  useEffect(() => {
    const timer = setInterval(() => {
      setOpened(frame.current?.contentWindow?.standIns?.phone.opened.at(-1));
      fetch(`${STAND_INS_URL}/inbox`)
        .then(response => response.json())
        .then(setMail, () => setMail(null));
    }, SECOND);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="desk">
      <iframe
        ref={frame}
        title="Nazuna"
        src={`/phone${window.location.search}`}
      />
      <form>
        <h2>Newest sign-in code</h2>
        <output>{mail ? `${mail.code} for ${mail.to}` : 'None yet'}</output>
        <h2>Phone</h2>
        <PhoneControls />
        <p>The app reads permissions again when it restarts.</p>
        <button
          type="button"
          onClick={() => frame.current?.contentWindow?.location.reload()}>
          Restart the app
        </button>
        <h2>Test pushes</h2>
        {TEST_PUSHES.map(message => (
          <button
            key={message.title}
            type="button"
            onClick={() =>
              frame.current?.contentWindow?.standIns?.push.emitReceive(message)
            }>
            {message.title}
          </button>
        ))}
        <h2>Links</h2>
        <input
          aria-label="Link"
          value={link}
          onChange={({target}) => setLink(target.value)}
        />
        <button
          type="button"
          onClick={() =>
            frame.current?.contentWindow?.standIns?.phone.incomingLinks.send(
              link,
            )
          }>
          Open in the app
        </button>
        {opened && <output>The app opened {opened}</output>}
      </form>
    </div>
  );
}
