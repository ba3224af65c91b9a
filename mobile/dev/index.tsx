// Fast Refresh in a browser needs this import first.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { browserServices, installBrowserPolyfills } from '@/dev/browser-services';
import { devRoutes } from '@/dev/dev-routes';
import { fakeBilling } from '@/dev/fake-billing';
import { API_URL_KEY } from '@/dev/storage-keys';
import { Root } from '@/root';
import { deviceServices } from '@/services/device-services';
import type { Services } from '@/services/services';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8080';

function createBrowserServices(): Services {
  installBrowserPolyfills();
  const apiUrl = localStorage.getItem(API_URL_KEY) ?? `http://${location.hostname}:${API_PORT}`;
  return { ...browserServices, apiUrl, billing: fakeBilling };
}

function createPhoneServices(): Services {
  // The dev server runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return { ...deviceServices, apiUrl: `http://${hostname}:${API_PORT}`, billing: fakeBilling };
}

const services = Platform.OS === 'web' ? createBrowserServices() : createPhoneServices();

function DevApp(): ReactElement {
  return <Root services={services} routes={devRoutes} />;
}

registerRootComponent(DevApp);
