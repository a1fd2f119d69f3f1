import {nanoid} from 'nanoid/non-secure';

import {refuseRequest} from '../errors';
import type {OwnerRoutes} from '../routeTypes';
import {normalizeText} from '../text';

const MAX_TERM_COUNT = 200;

export const filterTermRoutes: OwnerRoutes = {
  'GET /filter-terms': ({owner}) => ({items: owner.filterTerms}),

  'POST /filter-terms': ({owner, sockets, body}) => {
    const normalizedTerm = normalizeText(body.term);
    const existingTerms = owner.filterTerms.map(({term}) =>
      normalizeText(term),
    );
    if (normalizedTerm === '') {
      refuseRequest('empty_term');
    }
    if (existingTerms.includes(normalizedTerm)) {
      refuseRequest('duplicate_term');
    }
    if (existingTerms.length >= MAX_TERM_COUNT) {
      refuseRequest('term_list_full');
    }
    const filterTerm = {id: nanoid(), term: body.term.trim()};
    owner.filterTerms.push(filterTerm);
    sockets.emitToOwner(owner, 'account:changed');
    return filterTerm;
  },

  'DELETE /filter-terms/{id}': ({owner, sockets, path}) => {
    if (!owner.filterTerms.some(({id}) => id === path.id)) {
      refuseRequest('term_not_found');
    }
    owner.filterTerms = owner.filterTerms.filter(({id}) => id !== path.id);
    sockets.emitToOwner(owner, 'account:changed');
  },
};
