import type {ReactNode} from 'react';

import {App} from '../../App';
import {createPreviewServices} from './createPreviewServices';
import {NotificationBanner} from './system/NotificationBanner';

const services = createPreviewServices();

export function PhoneLayout(): ReactNode {
  return (
    <>
      <App services={services} />
      <NotificationBanner />
    </>
  );
}
