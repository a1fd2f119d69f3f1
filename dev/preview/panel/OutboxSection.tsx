import type {ReactNode} from 'react';

import {useQuery} from '@tanstack/react-query';
import axios from 'axios';
import {compareDesc, format} from 'date-fns';

const MAX_VISIBLE_MAILS = 3;

interface Mail {
  recipient: string;
  subject: string;
  body: string;
  sentAt: string;
}

async function fetchLatestMails(): Promise<Mail[]> {
  const response = await axios.get<{items: Mail[]}>('/_dev/outbox');
  return response.data.items
    .toSorted((first, second) => compareDesc(first.sentAt, second.sentAt))
    .slice(0, MAX_VISIBLE_MAILS);
}

export function OutboxSection(): ReactNode {
  const {data: mails = [], isError} = useQuery({
    queryKey: ['outbox'],
    queryFn: fetchLatestMails,
  });

  return (
    <section>
      <h2>Mail outbox</h2>
      {mails.length === 0 && (
        <p>Sign-up and password reset codes appear here.</p>
      )}
      {mails.map((mail, index) => (
        <details key={mail.sentAt + mail.recipient} open={index === 0}>
          <summary>
            <strong>{mail.subject}</strong>
            <span>
              {mail.recipient} · {format(mail.sentAt, 'HH:mm:ss')}
            </span>
          </summary>
          <pre>{mail.body}</pre>
        </details>
      ))}
      {isError && <p role="alert">The development server is unreachable.</p>}
    </section>
  );
}
