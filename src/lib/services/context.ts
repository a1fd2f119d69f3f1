import {createContext} from 'react';

import {useRequiredContext} from '@sotto/lib/useRequiredContext';

import type {PhoneServices, Services} from './services';

export const ServicesContext = createContext<Services | null>(null);
export const PhoneServicesContext = createContext<PhoneServices | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function usePhoneServices(): PhoneServices {
  return useRequiredContext(PhoneServicesContext, 'PhoneServicesContext');
}
