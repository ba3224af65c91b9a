import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { API_URL } from '@/constants/config';
import { Root } from '@/root';
import { unavailableBilling } from '@/services/billing';
import { deviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

const productionServices: Services = {
  ...deviceServices,
  apiUrl: API_URL,
  billing: unavailableBilling,
};

function App(): ReactElement {
  return <Root services={productionServices} />;
}

registerRootComponent(App);
