import type {ReactNode} from 'react';

import {useMutation} from '@tanstack/react-query';

import accounts from '../../accounts.json';
import {accountStore, tokenStore} from '../device';
import {api} from './api';

async function signIn({
  email,
  password,
}: (typeof accounts)[number]): Promise<void> {
  const {token} = await api.post('/auth/signin', {body: {email, password}});
  accountStore.clear();
  await tokenStore.setToken(token);
  window.location.reload();
}

export function LoginsSection(): ReactNode {
  const {mutate, isPending, error} = useMutation({mutationFn: signIn});

  return (
    <section>
      <h2>Test logins</h2>
      <ul>
        {accounts.map(account => (
          <li key={account.email} className="panel-row">
            <div>
              <strong>{account.email}</strong>
              <code>{account.password}</code>
            </div>
            <button
              className="panel-action"
              aria-label={`Sign in as ${account.email}`}
              disabled={isPending}
              onClick={() => mutate(account)}>
              Sign in
            </button>
          </li>
        ))}
      </ul>
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
