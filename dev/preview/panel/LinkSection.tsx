import type {ReactNode} from 'react';

import {useQuery} from '@tanstack/react-query';

import {formatLink} from '@sotto/lib/text';

import {tokenStore} from '../device';
import {api} from './api';

async function fetchOwnerLink(): Promise<string | null> {
  if (tokenStore.getToken() === null) {
    return null;
  }
  const {link} = await api.get('/account');
  return link;
}

export function LinkSection(): ReactNode {
  const {data: link} = useQuery({
    queryKey: ['ownerLink'],
    queryFn: fetchOwnerLink,
  });

  return (
    <section>
      <h2>Owner’s link</h2>
      {link ? (
        <div className="panel-row">
          <strong>{formatLink(link)}</strong>
          <a
            className="panel-action"
            href={link}
            target="_blank"
            rel="noreferrer">
            Open as sender
          </a>
        </div>
      ) : (
        <p>Sign in and claim a handle to get one.</p>
      )}
    </section>
  );
}
