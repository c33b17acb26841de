import { launch } from '@tikir/app/src/launch';
import { builtIn } from '@tikir/app/src/services/device/builtIn';
import { fakeProviders } from './app/fakeProviders';
import { serverUrl } from './app/serverUrl';

// With no push token, a real phone rings by itself whether or not the dev server records pushes.
launch({ ...builtIn, serverUrl, providers: fakeProviders, pushToken: () => Promise.resolve(null) });
