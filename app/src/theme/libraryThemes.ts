import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme as paperBase } from 'react-native-paper';
import type { Theme } from './themes';

// Paper's Babel plugin doesn't know its light and dark themes, and would bundle all of it for them.
export function paperTheme(theme: Theme): typeof paperBase {
  const colors = {
    ...paperBase.colors,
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
  };
  const fonts = {
    ...paperBase.fonts,
    default: { ...paperBase.fonts.default, fontFamily: 'System' },
  };
  return { ...paperBase, dark: theme.dark, colors, fonts };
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
