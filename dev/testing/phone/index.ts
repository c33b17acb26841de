export { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
export * from './hands';
export { notifications } from './notifications';
export { openApp } from './openApp';
