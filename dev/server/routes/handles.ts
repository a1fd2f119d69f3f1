import type {Schemas} from '@sotto/lib/api/types';
import {findHandleError, normalizeHandle} from '@sotto/lib/handles';

import {refuseRequest} from '../errors';
import type {OwnerContext, OwnerRoutes} from '../routeTypes';
import {buildLink} from '../serializers';
import {updateAccount} from './account';

const RESERVED_HANDLES = ['admin', 'sotto', 'support'];

function getAvailability(
  {database, owner}: OwnerContext,
  text: string,
): Schemas['HandleAvailability'] {
  const handle = normalizeHandle(text);
  if (findHandleError(handle) !== null) {
    refuseRequest('invalid_handle');
  }
  const handleOwner = database.findOwnerByHandle(handle) ?? owner;
  const available = handleOwner === owner && !RESERVED_HANDLES.includes(handle);
  return {handle, available, link: buildLink(handle)};
}

export const handleRoutes: OwnerRoutes = {
  'GET /handles/{handle}': request =>
    getAvailability(request, request.path.handle),

  'POST /handles': request => {
    const {handle, available} = getAvailability(request, request.body.handle);
    if (!available) {
      refuseRequest('handle_taken');
    }
    return updateAccount(request, {handle});
  },
};
