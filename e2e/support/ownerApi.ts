import type {Schemas} from '@sotto/lib/api/types';

import type {Owner} from './DevelopmentServer';

export async function listInboxTexts(owner: Owner): Promise<string[]> {
  const {items} = await owner.api.get('/messages');
  return items.map(message => message.text);
}

export async function getNewestMessageId(owner: Owner): Promise<string> {
  const {items} = await owner.api.get('/messages');
  return items[0]!.id;
}

export async function replyToNewestMessage(
  owner: Owner,
  text: string,
): Promise<void> {
  const id = await getNewestMessageId(owner);
  await owner.api.post('/messages/{id}/reply', {path: {id}, body: {text}});
}

export async function deleteNewestMessage(owner: Owner): Promise<void> {
  const id = await getNewestMessageId(owner);
  await owner.api.delete('/messages/{id}', {path: {id}});
}

export async function blockNewestSender(owner: Owner): Promise<void> {
  const id = await getNewestMessageId(owner);
  await owner.api.post('/messages/{id}/block', {path: {id}});
}

export async function pauseLink(owner: Owner): Promise<void> {
  await owner.api.put('/account/pause', {body: {duration: '1h'}});
}

export async function setHeadline(
  owner: Owner,
  sendPageHeadline: string,
): Promise<void> {
  await owner.api.patch('/account', {body: {sendPageHeadline}});
}

export function addFilterTerm(
  owner: Owner,
  term: string,
): Promise<Schemas['FilterTerm']> {
  return owner.api.post('/filter-terms', {body: {term}});
}

export async function revokeBrowser(owner: Owner): Promise<void> {
  const {items} = await owner.api.get('/pair/sessions');
  await owner.api.delete('/pair/sessions/{id}', {path: {id: items[0]!.id}});
}
