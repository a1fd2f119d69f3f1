import type {Unsubscribe} from './network';

export function combineSubscriptions(
  ...subscriptions: Unsubscribe[]
): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
