import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '../theme/libraryThemes';
import { darkTheme, lightTheme } from '../theme/themes';
import { ThemeContext } from '../theme/useTheme';

/** Follows the phone's light or dark setting. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <PaperProvider theme={paperTheme(theme)}>{children}</PaperProvider>
    </ThemeContext>
  );
}
