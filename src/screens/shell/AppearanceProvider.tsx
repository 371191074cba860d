import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { LocaleContext } from '../../components/localeContext';
import { PhotoUriContext } from '../../components/photoUriContext';
import { createDateFormatter } from '../../domain/formatting/createDateFormatter';
import { getPhotoLocation } from '../../store/photos/savePhoto';
import { useStore, useStoreState } from '../../store/storeContext';
import { ThemeContext, THEMES } from '../../theme/theme';

/** Supplies what components need but may not import: the theme, the locale and photo URIs. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { fileStorage, localization, systemUi } = useStore().services;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = useStoreState(({ data }) => data.settings.colorScheme);
  const theme = THEMES[colorScheme === 'system' ? systemScheme : colorScheme];

  useEffect(() => systemUi.setColorScheme(colorScheme), [systemUi, colorScheme]);
  useEffect(() => systemUi.setBackgroundColor(theme.colors.background), [systemUi, theme]);

  const locale = useMemo(() => {
    const preferences = localization.getPreferences();
    return { ...preferences, ...createDateFormatter(preferences) };
  }, [localization]);
  const getPhotoUri = useCallback(
    (fileName: string) => fileStorage.getUri(getPhotoLocation(fileName)),
    [fileStorage],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <LocaleContext value={locale}>
        <PhotoUriContext value={getPhotoUri}>{children}</PhotoUriContext>
      </LocaleContext>
    </ThemeContext>
  );
}
