import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Device } from '@/domain/device/Device';
import { matchLanguage, type LanguageCode } from '@/domain/languages';
import { createTranslator } from '@/i18n/createTranslator';
import { createAppServices, type AppServices } from '@/services/appServices';

const ServicesContext = createContext<AppServices | null>(null);

function resolveLanguage({ device, settings }: AppServices): LanguageCode {
  const { language } = settings.getState();
  return language === 'system' ? matchLanguage(device.system.getLanguageTags()) : language;
}

interface ServicesProviderProps {
  device: Device;
  children: ReactNode;
}

/** Builds the stores and the translator on `device`, and keeps the language in step with the settings. */
export function ServicesProvider({ device, children }: ServicesProviderProps): ReactElement {
  const [services] = useState(() => createAppServices(device));
  const [translator] = useState(() => createTranslator(resolveLanguage(services)));

  useEffect(() => {
    function applyLanguage(): void {
      const language = resolveLanguage(services);
      if (language !== translator.language) void translator.changeLanguage(language);
    }
    const unsubscribe = services.settings.subscribe(applyLanguage);
    // Android changes the system language without restarting the app.
    const removeListener = services.device.system.addForegroundListener(applyLanguage);
    return () => {
      unsubscribe();
      removeListener();
    };
  }, [services, translator]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={translator}>{children}</I18nextProvider>
    </ServicesContext>
  );
}

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider');
  return services;
}

export function useDevice(): Device {
  return useServices().device;
}
