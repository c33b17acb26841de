import { createContext, useContext } from 'react';
import type { Device } from '../services/device/device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice needs <App> above it');
  return device;
}
