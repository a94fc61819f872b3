import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/session/SessionContext';

import { subscribeToConnectivity } from './api/connectivity';
import { createStore } from './createStore';

export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { session, endSession } = useSession();
  const [{ store, persistor }] = useState(() => createStore({ services, session }, endSession));

  useEffect(() => subscribeToConnectivity(store.dispatch, services.apiUrl), [store, services]);

  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>{children}</PersistGate>
    </Provider>
  );
}
