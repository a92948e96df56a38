import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';

import { App } from '@/App';

import { createDevServices } from './createDevServices';

const DevApp = lazy(async () => {
  const services = await createDevServices();
  return { default: () => createElement(App, { services }) };
});

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
