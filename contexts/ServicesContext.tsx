import { createContext, type ReactNode } from 'react';

import type { AppServices } from '@/services/appServices';
import type { ConsoleServices } from '@/services/console/consoleServices';
import type { KeyValueStore } from '@/services/keyValueStore';
import type { PhoneServices } from '@/services/phone/phoneServices';

import { useRequiredContext } from './useRequiredContext';

const StorageContext = createContext<KeyValueStore | undefined>(undefined);
const ConsoleServicesContext = createContext<ConsoleServices | undefined>(undefined);
const PhoneServicesContext = createContext<PhoneServices | undefined>(undefined);

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  return (
    <StorageContext value={services.storage}>
      <ConsoleServicesContext value={services.console}>
        <PhoneServicesContext value={services.phone}>{children}</PhoneServicesContext>
      </ConsoleServicesContext>
    </StorageContext>
  );
}

export function useStorage(): KeyValueStore {
  return useRequiredContext(StorageContext, 'StorageContext');
}

export function useConsoleServices(): ConsoleServices {
  return useRequiredContext(ConsoleServicesContext, 'ConsoleServicesContext');
}

export function usePhoneServices(): PhoneServices {
  return useRequiredContext(PhoneServicesContext, 'PhoneServicesContext');
}
