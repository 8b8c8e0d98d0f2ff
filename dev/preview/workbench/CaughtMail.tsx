import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactElement } from 'react';

const POLL_INTERVAL_MS = 2_000;

interface Mail {
  to: string;
  subject: string;
}

export function CaughtMail(): ReactElement {
  const { data: mails, isError } = useQuery({
    queryKey: ['mail'],
    queryFn: async () => (await axios.get<Mail[]>('/dev/mail')).data,
    // After a failure, polling resumes when the window next gains focus.
    refetchInterval: query => query.state.status !== 'error' && POLL_INTERVAL_MS,
  });
  const latestMail = mails?.[0];
  const summary = latestMail
    ? `${latestMail.to}: ${latestMail.subject}`
    : 'Sign-in codes appear here.';

  return (
    <fieldset>
      <legend>Caught mail</legend>
      <p role="status">
        {isError ? 'The API is not running. Guests can still use the app.' : summary}
      </p>
      <a href="/dev/mail/latest" target="_blank" rel="noreferrer">
        Open the latest mail
      </a>
    </fieldset>
  );
}
