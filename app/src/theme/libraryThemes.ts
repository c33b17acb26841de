import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './themes';

export function paperTheme(theme: Theme): MD3Theme {
  const base = theme.dark ? MD3DarkTheme : MD3LightTheme;
  const colors = {
    ...base.colors,
    primary: theme.tones.primary.ink,
    onPrimary: theme.onInk,
    error: theme.tones.danger.ink,
    onError: theme.onInk,
    background: theme.background,
    surface: theme.card,
    surfaceVariant: theme.border,
    onSurface: theme.text,
    onSurfaceVariant: theme.quiet,
    backdrop: theme.backdrop,
    elevation: { ...base.colors.elevation, level3: theme.card },
  };
  return { ...base, colors };
}

export function navigationTheme({
  dark,
  background,
  card,
  text,
  border,
  tones,
}: Theme): NavigationTheme {
  const colors = {
    background,
    card,
    text,
    border,
    primary: tones.primary.ink,
    notification: tones.danger.ink,
  };
  return { ...DefaultTheme, dark, colors };
}
