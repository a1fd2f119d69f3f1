import type {PublicRoutes} from '../routeTypes';
import {PUBLIC_URL} from '../serializers';

export const serverInfoRoutes: PublicRoutes = {
  'GET /server-info': () => ({
    publicUrl: PUBLIC_URL,
    contactEmail: 'hello@sotto.example',
    sourceCodeUrl: 'https://code.example/sotto',
  }),
};
